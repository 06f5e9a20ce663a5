import { router } from "expo-router";
import { useState } from "react";
import { declineProfile, makeProfileFrom } from "../../actions/profile";
import { useProfileOffer } from "../../hooks/useProfileOffer";
import { useStrings } from "../../hooks/useStrings";
import Button from "../ui/Button";
import Notice from "../ui/Notice";

/**
 * The one offer to make the show profile from an episode. With `onMade` it is on the form of the
 * episode after that one.
 */
const ProfileOffer = ({ episodeId, onMade }) => {
    const { offer } = useStrings().profile;
    const isOffered = useProfileOffer(episodeId);
    const [isMade, setIsMade] = useState(false);

    const accept = () => {
        makeProfileFrom(episodeId);
        if (onMade) onMade();
        else setIsMade(true);
    };

    if (isMade) {
        const action = { label: offer.open, onPress: () => router.navigate("/my-show") };
        return <Notice tone="success" isAnnounced message={offer.made} action={action} />;
    }
    if (!isOffered) return null;
    return (
        <Notice
            icon="radio"
            title={onMade ? offer.titleAfter : offer.title}
            message={offer.message}
            action={{ label: offer.accept, onPress: accept }}
        >
            <Button variant="quiet" label={offer.decline} onPress={declineProfile} />
        </Notice>
    );
};

export default ProfileOffer;

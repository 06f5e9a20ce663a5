import { askToConfirm } from "../../context/useDialogStore";
import { useNewEpisode } from "../../hooks/useNewEpisode";
import { useStrings } from "../../hooks/useStrings";
import ProfileOffer from "../profile/ProfileOffer";
import Notice from "../ui/Notice";
import BackgroundScreen from "./BackgroundScreen";

const NewEpisode = () => {
    const { library, background, profile } = useStrings();
    const { form, isResumed, hasProfile, title, lastEpisodeId, ...act } = useNewEpisode();

    const startOver = async () => {
        if (await askToConfirm({ icon: "trash", ...background.clearQuestion })) act.clear();
    };

    return (
        <BackgroundScreen
            key={form.id}
            heading={library.newEpisode}
            form={form}
            notice={
                <>
                    {isResumed && (
                        <Notice
                            message={background.resumed}
                            action={{ label: background.clear, onPress: startOver }}
                        />
                    )}
                    <ProfileOffer episodeId={lastEpisodeId} onMade={act.takeProfile} />
                </>
            }
            intro={hasProfile ? profile.applied : undefined}
            title={title}
            onChangeTitle={act.setTitle}
            onSave={act.save}
            onGenerate={act.saveAndGenerate}
        />
    );
};

export default NewEpisode;

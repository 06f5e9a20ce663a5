import { View } from "react-native";
import { dropUndoOffers, undoLast, useUndoStore } from "../../context/useUndoStore";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useStrings } from "../../hooks/useStrings";
import AppText from "./AppText";
import Button from "./Button";
import IconButton from "./IconButton";

/** Draws the newest of `offerUndo`'s offers. Undoing it uncovers the one before. */
const UndoBar = () => {
    const { list } = useStrings();
    const offer = useUndoStore(({ offers }) => offers[offers.length - 1]);
    useAnnouncement(offer?.message);
    if (!offer) return null;
    return (
        <View
            role="status"
            className="mx-2 my-1 flex-row items-center rounded-card bg-divider pl-4"
        >
            <AppText variant="caption" numberOfLines={2} className="flex-1">
                {offer.message}
            </AppText>
            <Button
                variant="quiet"
                tone="ink"
                icon="arrow-undo"
                label={list.undo}
                onPress={undoLast}
            />
            {offer.onward && <Button variant="quiet" tone="generation" {...offer.onward} />}
            <IconButton icon="close" label={list.closeUndo} onPress={dropUndoOffers} />
        </View>
    );
};

export default UndoBar;

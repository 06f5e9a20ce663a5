import { memo, useRef } from "react";
import { View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { confirmEpisodeDeletion, deleteEpisode } from "../../actions/deletion";
import { openEpisodeScreen } from "../../hooks/navigation";
import { useJob } from "../../hooks/useJob";
import { useStrings } from "../../hooks/useStrings";
import { useToday } from "../../hooks/useToday";
import { formatMoment } from "../../rules/formatting";
import StageBadge from "../StageBadge";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import ListCard from "../ui/ListCard";
import Touchable from "../ui/Touchable";

const EpisodeCard = ({ episode: { id, title, stage, updatedAt, isUnreadable } }) => {
    const strings = useStrings();
    const { common, library } = strings;
    const isBusy = useJob(id, Boolean);
    const now = useToday();
    const swipeable = useRef(null);
    // In a browser, the end of a swipe also presses the row.
    const isSwiped = useRef(false);

    const name = isUnreadable ? library.unreadable : title;
    const edited = updatedAt && formatMoment(updatedAt, strings, now);
    const meta = isBusy ? strings.hub.working : edited;

    const remove = async () => {
        const isSure = await confirmEpisodeDeletion(id);
        swipeable.current?.close();
        if (isSure) deleteEpisode(id);
    };

    const renderDelete = () => (
        <Touchable
            aria-label={library.delete(name)}
            onPress={remove}
            className="ml-2 w-20 items-center justify-center gap-1 rounded-card bg-accent active:opacity-70"
        >
            <Icon name="trash" />
            <AppText variant="label">{common.delete}</AppText>
        </Touchable>
    );

    return (
        <View className="px-4 pb-2">
            <Swipeable
                ref={swipeable}
                renderRightActions={renderDelete}
                overshootRight={false}
                onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
                onSwipeableClose={() => (isSwiped.current = false)}
            >
                <ListCard
                    icon={isUnreadable ? "alert-circle" : "mic"}
                    title={name}
                    label={[name, strings.stages[stage], meta].join(common.comma)}
                    onPress={() => isSwiped.current || openEpisodeScreen("episode", id)}
                    accessibilityActions={[{ name: "delete", label: common.delete }]}
                    onAccessibilityAction={remove}
                >
                    <StageBadge stage={stage} />
                    <AppText variant="caption" tone={isBusy ? "generation" : "muted"}>
                        {meta}
                    </AppText>
                </ListCard>
            </Swipeable>
        </View>
    );
};

export default memo(EpisodeCard);

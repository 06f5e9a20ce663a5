import { useLocalSearchParams } from "expo-router";
import { useEffect } from "react";
import { ActivityIndicator } from "react-native";
import { openEpisode } from "../actions/jobs";
import { COLORS } from "../constants/theme";
import { selectIsLoaded, selectIsUnreadable, useRecordsStore } from "../context/useRecordsStore";
import { useEpisode } from "../hooks/useEpisode";
import { useStrings } from "../hooks/useStrings";
import NotFound from "./NotFound";
import Screen from "./ui/Screen";
import UnreadableNotice from "./UnreadableNotice";

/**
 * Loads the episode that the route's `id` names, then draws `<View episodeId />`. It stands in for
 * the view while loading, when the episode is gone, and when the `group` it edits is unreadable.
 */
const EpisodeGate = ({ group, view: View }) => {
    const { id } = useLocalSearchParams();
    const { common, groups } = useStrings();
    const exists = useEpisode(id, Boolean);
    const isLoaded = useRecordsStore(selectIsLoaded(id));
    const isUnreadable = useRecordsStore(selectIsUnreadable(id, group));

    useEffect(() => {
        openEpisode(id);
    }, [id]);

    if (!exists) return <NotFound />;
    if (isLoaded && !isUnreadable) return <View key={id} episodeId={id} />;
    return (
        <Screen title={groups[group] ?? common.appName}>
            {isUnreadable ? (
                <UnreadableNotice episodeId={id} group={group} />
            ) : (
                <ActivityIndicator color={COLORS.muted} aria-label={common.loading} />
            )}
        </Screen>
    );
};

export default EpisodeGate;

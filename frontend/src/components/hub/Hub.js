import { router } from "expo-router";
import { View } from "react-native";
import { confirmEpisodeDeletion, deleteEpisode } from "../../actions/deletion";
import { selectIsUnreadable, useRecordsStore } from "../../context/useRecordsStore";
import { useEpisode } from "../../hooks/useEpisode";
import { useJob } from "../../hooks/useJob";
import { useStrings } from "../../hooks/useStrings";
import { useToday } from "../../hooks/useToday";
import { formatMoment } from "../../rules/formatting";
import { kindsWith } from "../../rules/records";
import GenerateButton from "../generation/GenerateButton";
import JobProgress from "../generation/JobProgress";
import OpenStudioButton from "../OpenStudioButton";
import ProfileOffer from "../profile/ProfileOffer";
import PasteButton from "../script/PasteButton";
import StageBadge from "../StageBadge";
import AppText from "../ui/AppText";
import IconButton from "../ui/IconButton";
import Screen from "../ui/Screen";
import UnreadableNotice from "../UnreadableNotice";
import HubRow from "./HubRow";

const NextStep = ({ episodeId, groups }) => {
    const strings = useStrings();
    const isRunning = useJob(episodeId, Boolean);
    if (isRunning) return <JobProgress episodeId={episodeId} />;
    if (groups.includes("script")) return <OpenStudioButton episodeId={episodeId} />;
    const kind = groups.includes("outline") ? "script" : "outline";
    return (
        <GenerateButton
            task={{ episodeId, kind, opensResult: true }}
            label={strings[kind].generate}
        />
    );
};

const Hub = ({ episodeId }) => {
    const strings = useStrings();
    const { hub } = strings;
    const episode = useEpisode(episodeId);
    const areAnswersUnreadable = useRecordsStore(selectIsUnreadable(episodeId, "answers"));
    const now = useToday();
    if (!episode) return null;

    const remove = async () => {
        if (!(await confirmEpisodeDeletion(episodeId))) return;
        router.dismissTo("/");
        deleteEpisode(episodeId);
    };

    return (
        <Screen
            title={hub.title}
            actions={<IconButton icon="trash-outline" label={hub.delete} onPress={remove} />}
            footer={<NextStep episodeId={episodeId} groups={episode.groups} />}
        >
            {episode.isUnreadable ? (
                <UnreadableNotice episodeId={episodeId} group="episode" />
            ) : (
                <View className="gap-2 pb-2">
                    <AppText variant="title" role="heading" aria-level={2} numberOfLines={4}>
                        {episode.title || strings.library.unreadable}
                    </AppText>
                    <View className="flex-row flex-wrap items-center gap-2">
                        <StageBadge stage={episode.stage} />
                        <AppText variant="caption" tone="muted">
                            {formatMoment(episode.updatedAt, strings, now)}
                        </AppText>
                    </View>
                </View>
            )}
            {areAnswersUnreadable && <UnreadableNotice episodeId={episodeId} group="answers" />}
            <View className="gap-2">
                {kindsWith("screen").map((group) => (
                    <HubRow key={group} episodeId={episodeId} group={group} />
                ))}
            </View>
            {!episode.groups.includes("script") && <PasteButton episodeId={episodeId} />}
            <ProfileOffer episodeId={episodeId} />
        </Screen>
    );
};

export default Hub;

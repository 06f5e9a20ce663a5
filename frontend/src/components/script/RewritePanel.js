import { memo, useState } from "react";
import { View } from "react-native";
import { useRecord } from "../../hooks/useEpisode";
import { useJob } from "../../hooks/useJob";
import { useStrings } from "../../hooks/useStrings";
import { findSection } from "../../rules/script";
import GenerateButton from "../generation/GenerateButton";
import HistoryButton from "../generation/HistoryButton";
import RewriteChoice from "./RewriteChoice";
import RewriteForm from "./RewriteForm";

/** The foot of a section: Regenerate section and its history, then the form, then the new text. */
const RewritePanel = ({ episodeId, sectionId }) => {
    const { script: text } = useStrings();
    const [isAsking, setIsAsking] = useState(false);
    const isWriting = useJob(
        episodeId,
        ({ task, step }) => step === "section" && task.sectionId === sectionId,
    );
    const isWaiting = useRecord(episodeId, "script", (script) =>
        Boolean(findSection(script, sectionId)?.rewrite),
    );
    const ids = { episodeId, sectionId };
    const hasNewText = isWriting || isWaiting;

    if (hasNewText && isAsking) setIsAsking(false);
    if (hasNewText) return <RewriteChoice {...ids} isWriting={isWriting} />;
    if (isAsking) return <RewriteForm {...ids} onClose={() => setIsAsking(false)} />;
    return (
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <GenerateButton
                variant="compact"
                hidesAllowance
                task={{ ...ids, kind: "section" }}
                label={text.regenerateSection}
                onPress={() => setIsAsking(true)}
            />
            <HistoryButton {...ids} group="script" className="-mr-2" />
        </View>
    );
};

export default memo(RewritePanel);

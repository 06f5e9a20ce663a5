import { useState } from "react";
import { restorePreviousScript } from "../../actions/versions";
import { getRecord } from "../../context/useRecordsStore";
import { useRecord } from "../../hooks/useEpisode";
import { useJob } from "../../hooks/useJob";
import { useSectionIds } from "../../hooks/useSections";
import { useStrings } from "../../hooks/useStrings";
import { standingPassages } from "../../rules/review";
import { hasPreviousScript } from "../../rules/scriptVersions";
import GenerateButton from "../generation/GenerateButton";
import Button from "../ui/Button";
import BeforeRecording from "./BeforeRecording";
import ScriptSummary from "./ScriptSummary";
import SectionCard from "./SectionCard";

/** The script to edit. Each part reads its own slice, so a keystroke redraws only its section. */
const ScriptEditor = ({ episodeId }) => {
    const { script, showNotes, work } = useStrings();
    const ids = useSectionIds(episodeId, "script");
    const hasPrevious = useRecord(episodeId, "script", (data) => data && hasPreviousScript(data));
    const isBusy = useJob(episodeId, Boolean);
    const [handles] = useState(() => new Map());

    const openPassages = () =>
        getRecord(episodeId, "script")
            .sections.filter((section) => standingPassages(section).length)
            .forEach(({ id }, index) => handles.get(id).openPassages(index === 0));

    return (
        <>
            <ScriptSummary episodeId={episodeId} onOpenPassages={openPassages} />
            <BeforeRecording
                episodeId={episodeId}
                onShow={(id, start, end) => handles.get(id).select(start, end)}
            />
            {ids.map((id) => (
                <SectionCard key={id} episodeId={episodeId} sectionId={id} handles={handles} />
            ))}
            <GenerateButton
                variant="secondary"
                task={{ episodeId, kind: "showNotes", opensResult: true }}
                label={showNotes.generate}
            />
            <GenerateButton
                variant="secondary"
                icon="refresh"
                task={{ episodeId, kind: "script" }}
                label={script.regenerateAll}
            />
            {hasPrevious && !isBusy && (
                <Button
                    variant="quiet"
                    icon="arrow-undo"
                    label={work.restore}
                    onPress={() => restorePreviousScript(episodeId)}
                />
            )}
        </>
    );
};

export default ScriptEditor;

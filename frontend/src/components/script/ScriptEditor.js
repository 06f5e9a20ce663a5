import { FIXED_LINES } from "@youliao/contract";
import { useShallow } from "zustand/react/shallow";
import { getReadingOrder } from "../../hooks/useReadingOrder";
import { useWatched } from "../../hooks/useWatched";
import BeforeRecording from "./BeforeRecording";
import FixedLineCard from "./FixedLineCard";
import Place from "./Place";
import ScriptActions from "./ScriptActions";
import ScriptNotices from "./ScriptNotices";
import ScriptSummary from "./ScriptSummary";
import SectionCard from "./SectionCard";

/** The script to edit. Each part reads its own slice, so a keystroke redraws only its section. */
const ScriptEditor = ({ episodeId }) => {
    const ids = useWatched(useShallow(() => getReadingOrder(episodeId).map(({ id }) => id)));
    return (
        <>
            <Place id="summary" className="gap-4">
                <ScriptSummary episodeId={episodeId} />
                <ScriptNotices episodeId={episodeId} />
                <BeforeRecording episodeId={episodeId} />
            </Place>
            {ids.map((id) =>
                FIXED_LINES.includes(id) ? (
                    <FixedLineCard key={id} episodeId={episodeId} name={id} />
                ) : (
                    <SectionCard key={id} episodeId={episodeId} sectionId={id} />
                ),
            )}
            <ScriptActions episodeId={episodeId} />
        </>
    );
};

export default ScriptEditor;

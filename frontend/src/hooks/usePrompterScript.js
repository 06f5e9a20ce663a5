import { useMemo, useState } from "react";
import { toParagraphs } from "../rules/prompter";
import { useRecord } from "./useEpisode";

/** The paragraphs to read aloud. While `isHeld` they stay as they are, whatever a generation saves. */
export const usePrompterScript = (episodeId, isHeld) => {
    const sections = useRecord(episodeId, "script", (script) => script?.sections);
    const latest = useMemo(() => toParagraphs(sections ?? []), [sections]);
    const [shown, setShown] = useState(latest);
    if (!isHeld && shown !== latest) setShown(latest);
    return shown;
};

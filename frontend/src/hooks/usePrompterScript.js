import { useMemo, useState } from "react";
import { toParagraphs } from "../rules/prompter";
import { useReadingOrder } from "./useReadingOrder";
import { useStrings } from "./useStrings";

/**
 * What the host reads aloud, as the `parts` of the reading order that have text and as their
 * `paragraphs`. While `isHeld` they stay as they are, whatever a generation saves.
 */
export const usePrompterScript = (episodeId, isHeld) => {
    const fixedNames = useStrings().script.fixed;
    const latest = useReadingOrder(episodeId);
    const [shown, setShown] = useState(latest);
    if (!isHeld && shown !== latest) setShown(latest);

    return useMemo(() => {
        const parts = shown
            .filter(({ body }) => body.trim() !== "")
            .map((part) => (part.fixed ? { ...part, heading: fixedNames[part.fixed] } : part));
        return { parts, paragraphs: toParagraphs(parts) };
    }, [shown, fixedNames]);
};

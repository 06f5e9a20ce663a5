import { countSpoken } from "@youliao/contract";
import { memo, useCallback, useEffect, useImperativeHandle, useRef } from "react";
import { getRecord } from "../../context/useRecordsStore";
import { useJob } from "../../hooks/useJob";
import { useSection } from "../../hooks/useSections";
import { findSection } from "../../rules/script";
import Card from "../ui/Card";
import { usePage } from "../ui/ScrollingPage";
import RewriteChoice from "./RewriteChoice";
import SectionEditor from "./SectionEditor";
import SectionHeader from "./SectionHeader";
import SectionReview from "./SectionReview";

/** One section of the script. It enters `{select, openPassages}` in `handles` under its id. */
const SectionCard = ({ episodeId, sectionId, handles }) => {
    const section = useSection(episodeId, "script", sectionId);
    const liveText = useJob(episodeId, (job) => job.liveText[sectionId]);
    const isRegenerating = useJob(episodeId, ({ task }) => task.sectionId === sectionId);
    const page = usePage();
    const card = useRef(null);
    const editor = useRef(null);
    const review = useRef(null);

    // The button is at the section's end, but the new text starts at its top.
    useEffect(() => {
        if (isRegenerating) page.reveal(card.current);
    }, [isRegenerating, page]);

    const register = useCallback(
        (handle) => void handles.set(sectionId, handle),
        [handles, sectionId],
    );
    useImperativeHandle(
        register,
        () => ({
            select: (start, end) => editor.current.select(start, end),
            openPassages: (isRevealed) => review.current.open(isRevealed),
        }),
        [],
    );

    const showQuote = useCallback(
        (quote) => {
            const start = findSection(getRecord(episodeId, "script"), sectionId).body.indexOf(
                quote,
            );
            editor.current.select(start, start + quote.length);
        },
        [episodeId, sectionId],
    );

    if (!section) return null;
    return (
        <Card ref={card} collapsable={false} className="gap-3">
            <SectionHeader
                position={section.order + 1}
                heading={section.heading}
                count={liveText ? countSpoken(liveText) : section.charCount}
            />
            <SectionEditor
                ref={editor}
                episodeId={episodeId}
                sectionId={sectionId}
                liveText={liveText}
            />
            <RewriteChoice episodeId={episodeId} sectionId={sectionId} />
            <SectionReview
                ref={review}
                episodeId={episodeId}
                sectionId={sectionId}
                onShowQuote={showQuote}
            />
        </Card>
    );
};

export default memo(SectionCard);

import { memo, useEffect, useImperativeHandle, useRef, useState } from "react";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { useRecord } from "../../hooks/useEpisode";
import { useStrings } from "../../hooks/useStrings";
import { isStanding } from "../../rules/review";
import { findSection } from "../../rules/script";
import GenerateButton from "../generation/GenerateButton";
import HistoryButton from "../generation/HistoryButton";
import Button from "../ui/Button";
import { usePage } from "../ui/ScrollingPage";
import PassageCard from "./PassageCard";

/** The section's passages by their stored index, with null for those edited away. */
const usePassages = (episodeId, sectionId) =>
    useRecord(
        episodeId,
        "script",
        useShallow((script) => {
            const section = findSection(script, sectionId);
            return section?.passages.map((item) => (isStanding(section, item) ? item : null)) ?? [];
        }),
    );

/**
 * What lies under a section's text: the check's passages with their questions, and Regenerate
 * section. The ref has `open(isRevealed)`.
 */
const SectionReview = ({ episodeId, sectionId, onShowQuote, ref }) => {
    const { review, script } = useStrings();
    const page = usePage();
    const frame = useRef(null);
    const passages = usePassages(episodeId, sectionId);
    const [isOpen, setIsOpen] = useState(false);
    const [reveals, setReveals] = useState(0);
    const count = passages.filter(Boolean).length;
    const task = { episodeId, kind: "section", sectionId };

    useImperativeHandle(ref, () => ({
        open: (isRevealed) => {
            setIsOpen(true);
            if (isRevealed) setReveals(reveals + 1);
        },
    }));

    // After the passages are laid out, since the page may be too short to scroll there before.
    useEffect(() => {
        if (reveals) page.reveal(frame.current);
    }, [page, reveals]);

    const renderPassage = (passage, index) =>
        passage && (
            <PassageCard
                key={index}
                passage={passage}
                onShow={() => onShowQuote(passage.quote)}
                episodeId={episodeId}
            />
        );

    return (
        <View ref={frame} collapsable={false} className="gap-2">
            {count > 0 && (
                <Button
                    variant="quiet"
                    tone="generation"
                    icon={isOpen ? "chevron-up" : "chevron-down"}
                    label={review.passages(count)}
                    aria-expanded={isOpen}
                    onPress={() => setIsOpen(!isOpen)}
                    className="-ml-2 self-start"
                />
            )}
            {isOpen && passages.map(renderPassage)}
            <GenerateButton variant="compact" task={task} label={script.regenerateSection} />
            <HistoryButton
                episodeId={episodeId}
                group="script"
                sectionId={sectionId}
                className="-ml-2 self-start"
            />
        </View>
    );
};

export default memo(SectionReview);

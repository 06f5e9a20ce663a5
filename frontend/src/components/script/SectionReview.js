import { memo, useEffect, useImperativeHandle, useRef, useState } from "react";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { fileAnswers, typeAnswer } from "../../actions/edits";
import { useRecord } from "../../hooks/useEpisode";
import { generate } from "../../hooks/useJob";
import { useStrings } from "../../hooks/useStrings";
import { isStanding } from "../../rules/review";
import { findSection } from "../../rules/script";
import GenerateButton from "../generation/GenerateButton";
import Button from "../ui/Button";
import { usePage } from "../ui/ScrollingPage";
import ExperienceTrimmer from "./ExperienceTrimmer";
import PassageNote from "./PassageNote";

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
    const [isTrimming, setIsTrimming] = useState(false);
    const [reveals, setReveals] = useState(0);
    const count = passages.filter(Boolean).length;
    const task = { episodeId, kind: "section", sectionId };

    useImperativeHandle(ref, () => ({
        open: (isRevealed) => {
            setIsOpen(true);
            if (isRevealed) setReveals(reveals + 1);
        },
    }));

    // After the notes are laid out, since the page may be too short to scroll there before.
    useEffect(() => {
        if (reveals) page.reveal(frame.current);
    }, [page, reveals]);

    /** Whether the answers fit in the experience field. If not, it opens for trimming. */
    const addAnswers = () => {
        const isOverLimit = fileAnswers(episodeId, sectionId);
        if (isOverLimit) setIsTrimming(true);
        return !isOverLimit;
    };

    const renderNote = (passage, index) =>
        passage && (
            <PassageNote
                key={index}
                passage={passage}
                onShow={() => onShowQuote(passage.quote)}
                onType={(answer) => typeAnswer(episodeId, sectionId, index, answer)}
                onAdd={addAnswers}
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
            {isOpen && passages.map(renderNote)}
            {isTrimming && (
                <ExperienceTrimmer episodeId={episodeId} onDone={() => setIsTrimming(false)} />
            )}
            <GenerateButton
                variant="compact"
                task={task}
                label={script.regenerateSection}
                onPress={() => addAnswers() && generate(task)}
            />
        </View>
    );
};

export default memo(SectionReview);

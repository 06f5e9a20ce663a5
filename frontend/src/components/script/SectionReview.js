import { isApplicable } from "@youliao/contract";
import { Fragment, useImperativeHandle, useRef } from "react";
import { View } from "react-native";
import { markedRuns } from "../../rules/review";
import { reviewBlocks } from "../../rules/reviewBlocks";
import AppText from "../ui/AppText";
import { usePage } from "../ui/ScrollingPage";
import Touchable from "../ui/Touchable";
import { Change, Runs } from "./MarkedText";
import PassageCard from "./PassageCard";

/** Of the text above the first suggestion, about this much stays in view. */
const CONTEXT_HEIGHT = 160;

const keyOf = ({ quote, replacement, reason }) => JSON.stringify([quote, replacement, reason]);

/** A stretch of the text, with its line edit in place. A tap on it turns to typing there. */
const Block = ({ body, runs, block: { start, end, passage, at }, onEdit }) => {
    const stretch = body.slice(start, end);
    if (!stretch.trim()) return null;
    const [from, to] = [end - stretch.trimStart().length, start + stretch.trimEnd().length];
    const isEdit = passage && isApplicable(body, passage);
    const caret = passage ? at + passage.quote.length : from;
    return (
        <Touchable
            role="none"
            accessible={false}
            tabIndex={-1}
            onPress={() => onEdit(caret, caret)}
        >
            <AppText textBreakStrategy="simple">
                <Runs runs={runs} from={from} to={isEdit ? at : to} />
                {isEdit && <Change passage={passage} />}
                {isEdit && <Runs runs={runs} from={caret} to={to} />}
            </AppText>
        </Touchable>
    );
};

/** A section's text with what the check said under each sentence. The ref has `showFirst()`. */
const SectionReview = ({ episodeId, section, onEdit, ref }) => {
    const page = usePage();
    const firstCard = useRef(null);
    const { blocks, unplaced } = reviewBlocks(section);
    const runs = markedRuns(section);
    const first = blocks[0]?.passage ?? unplaced[0];

    useImperativeHandle(ref, () => ({
        showFirst: () => page.jumpTo(firstCard.current, CONTEXT_HEIGHT),
    }));

    const renderCard = (passage, isPlaced) => (
        <PassageCard
            key={keyOf(passage)}
            ref={passage === first ? firstCard : undefined}
            {...{ episodeId, section, passage, isPlaced }}
        />
    );

    return (
        <View testID={`review-${section.order + 1}`} className="gap-3">
            {blocks.map((block) => (
                <Fragment key={block.passage ? keyOf(block.passage) : "rest"}>
                    <Block body={section.body} runs={runs} block={block} onEdit={onEdit} />
                    {block.passage && renderCard(block.passage, true)}
                </Fragment>
            ))}
            {unplaced.map((passage) => renderCard(passage, false))}
        </View>
    );
};

export default SectionReview;

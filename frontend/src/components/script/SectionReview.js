import { isApplicable } from "@youliao/contract";
import { useImperativeHandle, useRef } from "react";
import { View } from "react-native";
import { markedRuns } from "../../rules/review";
import { reviewBlocks } from "../../rules/reviewBlocks";
import AppText from "../ui/AppText";
import { usePage } from "../ui/ScrollingPage";
import Touchable from "../ui/Touchable";
import { Change, Runs } from "./MarkedText";
import PassageCard from "./PassageCard";

const keyOf = ({ quote, replacement, reason }) => JSON.stringify([quote, replacement, reason]);

/** A stretch of the text, with its line edit in place. A tap on it turns to typing there. */
const Block = ({ body, runs, block: { start, end, passage, at }, onEdit }) => {
    const stretch = body.slice(start, end);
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

/**
 * A section's text with what the check said under each sentence. The ref has `show(passage)`, which
 * goes to that passage or else to the first.
 */
const SectionReview = ({ episodeId, section, onEdit, ref }) => {
    const page = usePage();
    const views = useRef({});
    const { blocks, unplaced } = reviewBlocks(section);
    const runs = markedRuns(section);
    const items = [...blocks, ...unplaced.map((passage) => ({ passage }))];
    const first = items.find(({ passage }) => passage);

    useImperativeHandle(ref, () => ({
        show: (passage = first.passage) => page.jumpTo(views.current[keyOf(passage)], 24),
    }));

    const renderItem = (item) => {
        const { passage, start } = item;
        const isPlaced = start !== undefined;
        return (
            <View
                key={passage ? keyOf(passage) : start}
                ref={passage && ((view) => void (views.current[keyOf(passage)] = view))}
                collapsable={false}
                className="gap-3"
            >
                {isPlaced && <Block body={section.body} runs={runs} block={item} onEdit={onEdit} />}
                {passage && <PassageCard {...{ episodeId, section, passage, isPlaced }} />}
            </View>
        );
    };

    return (
        <View testID={`review-${section.order + 1}`} className="gap-4">
            {items
                .filter(
                    ({ passage, start, end }) => passage || section.body.slice(start, end).trim(),
                )
                .map(renderItem)}
        </View>
    );
};

export default SectionReview;

import { Text } from "react-native";
import { COLORS, tint } from "../../constants/theme";
import { markedRuns } from "../../rules/review";
import { changeOf } from "../../rules/reviewBlocks";
import AppText from "../ui/AppText";
import { MARK_TONES } from "./marks";

const styleOf = (tone) => ({ color: COLORS[tone], backgroundColor: tint(tone) });

/** The part of `markedRuns` that lies between two offsets, to put inside a text. */
export const Runs = ({ runs, from = 0, to = Infinity }) =>
    runs.map(({ start, text, kind }) => {
        const part = text.slice(Math.max(0, from - start), Math.max(0, to - start));
        return part && kind ? (
            <Text key={start} style={styleOf(MARK_TONES[kind])}>
                {part}
            </Text>
        ) : (
            part
        );
    });

/** A line edit inside a text: what goes is struck out, and what comes follows it. */
export const Change = ({ passage }) => {
    const { head, before, after, tail } = changeOf(passage);
    return (
        <>
            {head}
            <Text style={{ color: COLORS.muted, textDecorationLine: "line-through" }}>
                {before}
            </Text>
            <Text style={styleOf("success")}>{after}</Text>
            {tail}
        </>
    );
};

/** A section's text, with its placeholders, numbers to confirm and flagged passages in colour. */
const MarkedText = ({ section }) => (
    <AppText textBreakStrategy="simple">
        <Runs runs={markedRuns(section)} />
    </AppText>
);

export default MarkedText;

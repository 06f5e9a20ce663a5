import { Text } from "react-native";
import { COLORS, tint } from "../../constants/theme";
import { markedRuns } from "../../rules/review";
import AppText from "../ui/AppText";
import { MARK_TONES } from "./marks";

const styleOf = (tone) => ({ color: COLORS[tone], backgroundColor: tint(tone) });

/** A section's text, with its placeholders, numbers to confirm and flagged passages in colour. */
const MarkedText = ({ section }) => (
    <AppText textBreakStrategy="simple">
        {markedRuns(section).map(({ start, text, kind }) =>
            kind ? (
                <Text key={start} style={styleOf(MARK_TONES[kind])}>
                    {text}
                </Text>
            ) : (
                text
            ),
        )}
    </AppText>
);

export default MarkedText;

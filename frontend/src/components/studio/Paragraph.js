import { splitPlaceholders } from "@youliao/contract";
import { memo } from "react";
import { Text, View } from "react-native";
import { COLORS, tint } from "../../constants/theme";
import { breakLines } from "../../rules/lineBreaks";
import AppText from "../ui/AppText";

const LINE_HEIGHT = 1.5;
const PLACEHOLDER = { color: COLORS.warning, backgroundColor: tint("warning") };

/** One paragraph, in lines of `lineWidth` ems. Its spacing is padding, so its height includes it. */
const Paragraph = ({ index, heading, text, fontSize, lineWidth, onHeight }) => (
    <View
        testID="paragraph"
        style={{ paddingBottom: fontSize * 0.6 }}
        onLayout={({ nativeEvent }) => onHeight(index, nativeEvent.layout.height)}
    >
        {heading ? (
            <AppText variant="strong" tone="muted" className="pb-2">
                {heading}
            </AppText>
        ) : null}
        <AppText
            variant="display"
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT }}
        >
            {splitPlaceholders(breakLines(text, lineWidth).join("\n")).map((run) =>
                run.isPlaceholder ? (
                    <Text key={run.start} style={PLACEHOLDER}>
                        {run.text}
                    </Text>
                ) : (
                    run.text
                ),
            )}
        </AppText>
    </View>
);

export default memo(Paragraph);

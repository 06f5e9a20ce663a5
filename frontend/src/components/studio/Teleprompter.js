import { useImperativeHandle, useMemo, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSettingsStore } from "../../context/useSettingsStore";
import { usePrompterScroll } from "../../hooks/usePrompterScroll";
import { useStrings } from "../../hooks/useStrings";
import { spokenLength } from "../../rules/prompter";
import Icon from "../ui/Icon";
import Paragraph from "./Paragraph";

/** The host reads this share of the window below the top: high up, with the last lines in sight. */
const READING_LINE = 0.14;

/** The script in large type, scrolling while `isMoving`. `ref.current.rewind()` starts it over. */
const Teleprompter = ({ paragraphs, isMoving, ref }) => {
    const { studio } = useStrings();
    const fontSize = useSettingsStore((settings) => settings.fontSize);
    const speed = useSettingsStore((settings) => settings.scrollSpeed);
    const [height, setHeight] = useState(0);
    const line = Math.round(useWindowDimensions().height * READING_LINE);
    const count = useMemo(() => spokenLength(paragraphs), [paragraphs]);
    const { scrollProps, onParagraphHeight, rewind } = usePrompterScroll({
        paragraphCount: paragraphs.length,
        count,
        speed,
        fontSize,
        isMoving,
    });
    useImperativeHandle(ref, () => ({ rewind }), [rewind]);

    return (
        <View className="flex-1">
            <ScrollView
                {...scrollProps}
                testID="teleprompter"
                role="region"
                aria-label={studio.teleprompter}
                tabIndex={0}
                indicatorStyle="white"
                onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
                contentContainerStyle={{
                    paddingLeft: 24,
                    paddingRight: 8,
                    paddingTop: line,
                    paddingBottom: Math.max(0, height - line),
                }}
            >
                {paragraphs.map((paragraph, index) => (
                    <Paragraph
                        key={index}
                        index={index}
                        fontSize={fontSize}
                        onHeight={onParagraphHeight}
                        {...paragraph}
                    />
                ))}
            </ScrollView>
            <View className="pointer-events-none absolute left-0" style={{ top: line + 4 }}>
                <Icon name="caret-forward" tone="danger" />
            </View>
        </View>
    );
};

export default Teleprompter;

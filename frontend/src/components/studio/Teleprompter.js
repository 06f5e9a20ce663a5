import { useImperativeHandle, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSettingsStore } from "../../context/useSettingsStore";
import { usePrompterPlace } from "../../hooks/usePrompterPlace";
import { useStrings } from "../../hooks/useStrings";
import Icon from "../ui/Icon";
import Paragraph from "./Paragraph";

const MARGINS = { left: 24, right: 4 };

/** Android rounds a font's size up to whole pixels, so a line is not filled to the brim. */
const LINE_FILL = 0.99;

/** How far below its top the host reads: high up, with the last lines in sight if there is room. */
const readingLineIn = (windowHeight) => Math.round(Math.max(16, 0.3 * (windowHeight - 450)));

/** The script in large type. `ref.current` has `jumpTo` and `getBookmark` of `usePrompterPlace`. */
const Teleprompter = ({ episodeId, paragraphs, mode, onRehearsed, ref }) => {
    const { studio } = useStrings();
    const fontSize = useSettingsStore((settings) => settings.fontSize);
    const speed = useSettingsStore((settings) => settings.scrollSpeed);
    const screen = useWindowDimensions();
    const [width, setWidth] = useState(screen.width);
    const [height, setHeight] = useState(0);
    const line = readingLineIn(screen.height);
    const lineWidth = (LINE_FILL * (width - MARGINS.left - MARGINS.right)) / fontSize;
    const { scrollProps, onParagraphHeight, jumpTo, getBookmark } = usePrompterPlace(
        episodeId,
        paragraphs,
        { mode, onRehearsed, speed, fontSize },
    );
    useImperativeHandle(ref, () => ({ jumpTo, getBookmark }), [jumpTo, getBookmark]);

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
                onContentSizeChange={(contentWidth) => {
                    if (contentWidth > 0) setWidth(contentWidth);
                    scrollProps.onContentSizeChange();
                }}
                contentContainerStyle={{
                    paddingLeft: MARGINS.left,
                    paddingRight: MARGINS.right,
                    paddingTop: line,
                    paddingBottom: Math.max(0, height - line),
                }}
            >
                {paragraphs.map((paragraph, index) => (
                    <Paragraph
                        key={index}
                        index={index}
                        fontSize={fontSize}
                        lineWidth={lineWidth}
                        onHeight={onParagraphHeight}
                        heading={paragraph.heading}
                        text={paragraph.text}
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

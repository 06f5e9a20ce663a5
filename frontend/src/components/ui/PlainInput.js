import { useEffect, useRef, useState } from "react";
import { TextInput, useWindowDimensions } from "react-native";
import { COLORS, TYPE_SCALE } from "../../constants/theme";
import { flushSaves } from "../../context/useSaveStore";

const { size, leading } = TYPE_SCALE.body;

/**
 * An unadorned input that owns its text while the host types, because handing text back to an
 * iOS field breaks Zhuyin composition. When `value` becomes something that was not typed here,
 * the field starts again from it, unfocused. It also starts again, from what was typed, when the
 * system's text size changes, at which iOS would silently put back the text that it began with.
 * A multiline field grows unless it `scrolls`. `onReplace(before, after)` hears each change.
 */
const PlainInput = ({
    value,
    onChangeText,
    onReplace,
    onBlur,
    className = "",
    multiline,
    scrolls = false,
    ...props
}) => {
    const typed = useRef(value);
    const seed = useRef({ text: value, revision: 0 });
    const { fontScale } = useWindowDimensions();
    const [seen, setSeen] = useState({ value, fontScale });
    if (value !== seen.value || fontScale !== seen.fontScale) {
        setSeen({ value, fontScale });
        const isReplaced = value !== seen.value && value !== typed.current;
        if (isReplaced) typed.current = value;
        if (isReplaced || fontScale !== seen.fontScale) {
            seed.current = { text: typed.current, revision: seed.current.revision + 1 };
        }
    }

    // A field that is replaced while focused reports no blur of its own.
    const { revision } = seed.current;
    const blurred = useRef(revision);
    useEffect(() => {
        if (blurred.current !== revision) onBlur?.();
        blurred.current = revision;
    }, [revision, onBlur]);

    return (
        <TextInput
            key={revision}
            defaultValue={seed.current.text}
            onChangeText={(text) => {
                const before = typed.current;
                typed.current = text;
                onReplace?.(before, text);
                onChangeText(text);
            }}
            onBlur={() => {
                flushSaves();
                onBlur?.();
            }}
            multiline={multiline}
            scrollEnabled={multiline ? scrolls : undefined}
            textAlignVertical={multiline ? "top" : "center"}
            keyboardAppearance="dark"
            placeholderTextColor={COLORS.muted}
            selectionColor={COLORS.info}
            // On iOS a line height pushes the text of a one-line field off centre.
            style={{ fontSize: size, lineHeight: multiline ? leading : undefined }}
            className={`text-ink web:outline-none ${className}`}
            {...props}
        />
    );
};

export default PlainInput;

import { useRef, useState } from "react";
import { TextInput } from "react-native";
import { COLORS } from "../../constants/theme";
import { flushSaves } from "../../context/useSaveStore";

/**
 * An unadorned input that owns its text while the host types, because handing text back to an
 * iOS field breaks Zhuyin composition. When `value` becomes something that was not typed here,
 * the field starts again from it.
 */
const PlainInput = ({ value, onChangeText, onBlur, className = "", multiline, ...props }) => {
    const typed = useRef(value);
    const seed = useRef({ text: value, revision: 0 });
    const [seen, setSeen] = useState(value);
    if (value !== seen) {
        setSeen(value);
        if (value !== typed.current) {
            typed.current = value;
            seed.current = { text: value, revision: seed.current.revision + 1 };
        }
    }

    return (
        <TextInput
            key={seed.current.revision}
            defaultValue={seed.current.text}
            onChangeText={(text) => {
                typed.current = text;
                onChangeText(text);
            }}
            onBlur={() => {
                flushSaves();
                onBlur?.();
            }}
            multiline={multiline}
            scrollEnabled={multiline ? false : undefined}
            textAlignVertical={multiline ? "top" : "center"}
            keyboardAppearance="dark"
            placeholderTextColor={COLORS.muted}
            selectionColor={COLORS.info}
            className={`text-body text-ink web:outline-none ${className}`}
            {...props}
        />
    );
};

export default PlainInput;

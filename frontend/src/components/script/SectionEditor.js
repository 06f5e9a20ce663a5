import { useImperativeHandle, useRef, useState } from "react";
import { View } from "react-native";
import { typeInSection } from "../../actions/scriptEdits";
import { getRecord } from "../../context/useRecordsStore";
import { useField } from "../../hooks/useField";
import { useStrings } from "../../hooks/useStrings";
import { looseEnds, standingPassages } from "../../rules/review";
import { findSection } from "../../rules/script";
import PlainInput from "../ui/PlainInput";
import { usePage } from "../ui/ScrollingPage";
import MarkedText from "./MarkedText";

const hasMarks = (section) => looseEnds(section).length + standingPassages(section).length > 0;

/**
 * A section's text to type in. An input can't colour parts of its text, so at rest a marked copy
 * lies over it and lets taps through. The ref has `select(start, end)`.
 */
const SectionEditor = ({ episodeId, section, onFocus, ref }) => {
    const { script } = useStrings();
    const field = useField(
        () => findSection(getRecord(episodeId, "script"), section.id)?.body,
        (body) => typeInSection(episodeId, section.id, body),
    );
    const page = usePage();
    const frame = useRef(null);
    const input = useRef(null);
    const [isTyping, setIsTyping] = useState(false);

    useImperativeHandle(ref, () => ({
        select: (start, end) => {
            const node = input.current;
            node?.focus();
            (node?.setSelection ?? node?.setSelectionRange)?.call(node, start, end);
            page.reveal(frame.current, start / (section.body.length || 1));
        },
    }));

    return (
        <View ref={frame} collapsable={false}>
            <PlainInput
                ref={input}
                aria-label={script.body(section.order + 1)}
                placeholder={script.bodyExample}
                multiline
                {...field}
                onFocus={() => {
                    setIsTyping(true);
                    onFocus();
                }}
                onBlur={() => setIsTyping(false)}
                className="min-h-11 p-0 font-regular"
            />
            {!isTyping && hasMarks(section) && (
                <View
                    aria-hidden
                    className="absolute inset-0 overflow-hidden bg-card"
                    style={{ pointerEvents: "none" }}
                >
                    <MarkedText section={section} />
                </View>
            )}
        </View>
    );
};

export default SectionEditor;

import { useImperativeHandle, useRef, useState } from "react";
import { View } from "react-native";
import { typeInSection } from "../../actions/scriptEdits";
import { getRecord } from "../../context/useRecordsStore";
import { useField } from "../../hooks/useField";
import { useSection } from "../../hooks/useSections";
import { useStrings } from "../../hooks/useStrings";
import { looseEnds, standingPassages } from "../../rules/review";
import { findSection } from "../../rules/script";
import PlainInput from "../ui/PlainInput";
import { usePage } from "../ui/ScrollingPage";
import LiveText from "./LiveText";
import MarkedText from "./MarkedText";

const hasMarks = (section) => looseEnds(section).length + standingPassages(section).length > 0;

/**
 * A section's text. An input can't colour parts of its text, so at rest a marked copy lies over
 * it and lets taps through. While `liveText` is arriving that is shown instead, unless the host is
 * already typing here. The ref has `select(start, end)`.
 */
const SectionEditor = ({ episodeId, sectionId, liveText, ref }) => {
    const { script } = useStrings();
    const section = useSection(episodeId, "script", sectionId);
    const field = useField(
        () => findSection(getRecord(episodeId, "script"), sectionId)?.body,
        (body) => typeInSection(episodeId, sectionId, body),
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

    if (!section) return null;
    if (liveText !== undefined && !isTyping) return <LiveText text={liveText} />;

    return (
        <View ref={frame} collapsable={false}>
            <PlainInput
                ref={input}
                aria-label={script.body(section.order + 1)}
                placeholder={script.bodyExample}
                multiline
                {...field}
                onFocus={() => setIsTyping(true)}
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

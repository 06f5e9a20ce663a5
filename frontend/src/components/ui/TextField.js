import { countTyped } from "@youliao/contract";
import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { useDialogStore } from "../../context/useDialogStore";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { usePastedOver } from "../../hooks/usePastedOver";
import { useStrings } from "../../hooks/useStrings";
import { formatCount } from "../../rules/formatting";
import AppText from "./AppText";
import Button from "./Button";
import Heading from "./Heading";
import PlainInput from "./PlainInput";
import { usePage } from "./ScrollingPage";

const NEAR_LIMIT = 0.8;

const BOX = "rounded-control border bg-card px-4 py-2.5 font-regular";
const LOOKS = {
    box: `${BOX} min-h-12`,
    tall: `${BOX} min-h-28`,
    window: `${BOX} h-64`,
    line: "min-h-11 border-b px-0 py-2 font-regular",
    bare: "min-h-11 border-0 px-0 py-2 font-regular",
    heading: "min-h-11 border-b px-0 py-2 font-strong",
};

/**
 * A ref for a field's frame. The page scrolls to its problem when generating is refused, and when a
 * paste has pushed the message out of sight.
 */
const useRevealedProblem = (problem, isPastedOver) => {
    const page = usePage();
    const frame = useRef(null);
    const refusal = useDialogStore(({ dialog }) => (problem && dialog?.isRefusal ? dialog : null));
    useEffect(() => {
        if (refusal) page?.revealFirst(refusal, frame.current, 1);
    }, [refusal, page]);
    useEffect(() => {
        if (isPastedOver) page?.reveal(frame.current, 1);
    }, [isPastedOver, page]);
    return frame;
};

/**
 * A labelled field. Text over `max` is never cut: the field shows its count and says so.
 * With `isLabelHidden`, only a screen reader gets the label. `look` is one of LOOKS.
 * `overflow`, as `{label, onMove({moved, kept})}`, offers text over `max` another home.
 */
const TextField = ({
    label,
    hint,
    value,
    max,
    error,
    isLabelHidden,
    look = "box",
    overflow,
    ...props
}) => {
    const strings = useStrings();
    const [isFocused, setIsFocused] = useState(false);
    const count = max ? countTyped(value) : 0;
    const problem = count > max ? strings.common.overLimit(formatCount(count - max)) : error;
    const restingBorder = isFocused ? "border-ink" : "border-edge";
    const pasted = usePastedOver(value, max);
    const frame = useRevealedProblem(problem, count > max && pasted.isIn(value));
    // The excess changes with every key, and would be read out each time.
    useAnnouncement(isFocused && count > max ? strings.field.tooLong : error);

    return (
        <View ref={frame} collapsable={false} className="gap-2">
            {!isLabelHidden && <Heading isLabel title={label} hint={hint} />}
            <PlainInput
                aria-label={label}
                aria-invalid={Boolean(problem)}
                accessibilityHint={problem || undefined}
                value={value}
                onReplace={overflow && pasted.notice}
                scrolls={look === "window"}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                className={`${LOOKS[look]} ${problem ? "border-danger" : restingBorder}`}
                {...props}
            />
            {problem || count >= max * NEAR_LIMIT ? (
                <View className="flex-row gap-4 px-2">
                    <AppText variant="caption" tone="danger" aria-live="polite" className="flex-1">
                        {problem}
                    </AppText>
                    {count > 0 && (
                        <AppText variant="caption" tone={count > max ? "danger" : "muted"}>
                            {`${formatCount(count)} / ${formatCount(max)}`}
                        </AppText>
                    )}
                </View>
            ) : null}
            {overflow && count > max && (
                <Button
                    variant="compact"
                    icon="arrow-redo"
                    label={overflow.label}
                    onPress={() => overflow.onMove(pasted.split())}
                    className="self-start"
                />
            )}
        </View>
    );
};

export default TextField;

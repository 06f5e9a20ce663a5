import { clipText, countTyped } from "@youliao/contract";
import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { useStrings } from "../../hooks/useStrings";
import { formatCount } from "../../rules/formatting";
import { isPaste } from "../../rules/pasting";
import AppText from "./AppText";
import Button from "./Button";
import Icon from "./Icon";
import TextField from "./TextField";
import Touchable from "./Touchable";

/** More than three lines show on the widest page. */
const PREVIEW_LENGTH = 160;
const isLong = (text) => text.length > PREVIEW_LENGTH || text.split("\n").length > 4;

/**
 * A TextField, without a visible label, whose long text rests as three lines and a count. Folded,
 * it has no input, so that its length costs typing elsewhere nothing. A long paste folds it.
 */
const FoldingField = ({ label, value, onChangeText, error, autoFocus, ...props }) => {
    const { field } = useStrings();
    // What was typed here shows at once, although `value` may follow a moment later.
    const [own, setOwn] = useState(null);
    const [isOpen, setIsOpen] = useState(() => !isLong(value));
    const typed = useRef(value);
    const text = own ?? value;
    useEffect(() => {
        typed.current = value;
        setOwn(null);
    }, [value]);

    const fold = () => {
        setOwn(typed.current);
        setIsOpen(false);
    };
    const change = (next) => {
        const wasPasted = isPaste(typed.current, next);
        typed.current = next;
        onChangeText(next);
        if (wasPasted) fold();
        else setIsOpen(true);
    };

    if (isOpen || !isLong(text)) {
        return (
            <View>
                <TextField
                    {...props}
                    label={label}
                    isLabelHidden
                    multiline
                    look={isLong(text) ? "window" : "tall"}
                    autoFocus={autoFocus && !text}
                    value={text}
                    error={error}
                    onChangeText={change}
                />
                {isLong(text) && (
                    <Button
                        variant="quiet"
                        icon="chevron-up"
                        label={field.close}
                        onPress={fold}
                        className="self-end"
                    />
                )}
            </View>
        );
    }
    return (
        <Touchable
            aria-label={field.open(label)}
            onPress={() => setIsOpen(true)}
            className={`gap-1 rounded-control border bg-card px-4 py-2.5 active:opacity-70 ${
                error ? "border-danger" : "border-divider"
            }`}
        >
            <AppText tone="soft" numberOfLines={3}>
                {clipText(text.slice(0, 2 * PREVIEW_LENGTH).trim(), PREVIEW_LENGTH).replace(
                    /\s+/g,
                    " ",
                )}
            </AppText>
            <View className="flex-row items-center gap-2">
                <AppText variant="caption" tone={error ? "danger" : "muted"} className="flex-1">
                    {error ?? field.length(formatCount(countTyped(text)))}
                </AppText>
                <Icon name="chevron-down" tone="muted" size={16} />
            </View>
        </Touchable>
    );
};

export default FoldingField;

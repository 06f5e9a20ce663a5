import { isFilled, LIMITS } from "@youliao/contract";
import { useImperativeHandle, useRef, useState } from "react";
import { View } from "react-native";
import { overflowToNotes } from "../../actions/notes";
import { useStrings } from "../../hooks/useStrings";
import { isTitle } from "../../rules/background";
import AppText from "../ui/AppText";
import TextField from "../ui/TextField";

/** The ref has `require()`, which says whether the title will do, and asks for one if not. */
const TitleField = ({ form, initial, onChange, ref }) => {
    const { groups, background: text } = useStrings();
    const input = useRef(null);
    const [title, setTitle] = useState(initial);
    const [wasRefused, setWasRefused] = useState(false);

    useImperativeHandle(ref, () => ({
        require: () => {
            if (isTitle(title)) return true;
            setWasRefused(true);
            input.current?.focus();
            return false;
        },
    }));

    const change = (typed) => {
        setTitle(typed);
        onChange(typed);
    };

    return (
        <View className="gap-2">
            <TextField
                ref={input}
                label={groups.episode}
                placeholder={text.titleExample}
                value={title}
                max={LIMITS.title}
                overflow={overflowToNotes(form, change)}
                error={wasRefused && !isFilled(title) ? text.titleRequired : undefined}
                returnKeyType="done"
                onChangeText={change}
            />
            {isFilled(title) && !isTitle(title) && (
                <AppText variant="caption" tone="danger" className="px-2">
                    {text.titleTooLong(LIMITS.title)}
                </AppText>
            )}
        </View>
    );
};

export default TitleField;

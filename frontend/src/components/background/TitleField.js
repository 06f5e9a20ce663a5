import { isFilled, LIMITS } from "@youliao/contract";
import { useImperativeHandle, useRef, useState } from "react";
import { useStrings } from "../../hooks/useStrings";
import TextField from "../ui/TextField";

/** The ref has `require()`, which says whether there is a title and asks for one if not. */
const TitleField = ({ initial, onChange, ref }) => {
    const { groups, background: text } = useStrings();
    const input = useRef(null);
    const [title, setTitle] = useState(initial);
    const [wasRefused, setWasRefused] = useState(false);

    useImperativeHandle(ref, () => ({
        require: () => {
            if (isFilled(title)) return true;
            setWasRefused(true);
            input.current?.focus();
            return false;
        },
    }));

    return (
        <TextField
            ref={input}
            label={groups.episode}
            placeholder={text.titleExample}
            value={title}
            max={LIMITS.title}
            error={wasRefused && !isFilled(title) ? text.titleRequired : undefined}
            returnKeyType="done"
            onChangeText={(typed) => {
                setTitle(typed);
                onChange(typed);
            }}
        />
    );
};

export default TitleField;

import { LIMITS } from "@youliao/contract";
import { KEYSTROKE } from "../../context/redraws";
import { useStrings } from "../../hooks/useStrings";
import { useWatched } from "../../hooks/useWatched";
import TextField from "../ui/TextField";

/** One of the background's text fields, by its `name` in the record. */
const BackgroundField = ({ form, name, look }) => {
    const { label, hint, example } = useStrings().background[name];
    const value = useWatched(() => form.read()[name]);
    return (
        <TextField
            label={label}
            hint={hint}
            placeholder={example}
            multiline
            look={look}
            value={value}
            max={LIMITS.field}
            onChangeText={(text) => form.change({ [name]: text }, KEYSTROKE)}
        />
    );
};

export default BackgroundField;

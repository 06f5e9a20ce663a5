import { LIMITS } from "@youliao/contract";
import { useStrings } from "../../hooks/useStrings";
import TextField from "../ui/TextField";

/** One of the background's text fields, by its `name` in the record. */
const BackgroundField = ({ name, background, look, onChange }) => {
    const { label, hint, example } = useStrings().background[name];
    return (
        <TextField
            label={label}
            hint={hint}
            placeholder={example}
            multiline
            look={look}
            value={background[name]}
            max={LIMITS.field}
            onChangeText={(text) => onChange({ [name]: text })}
        />
    );
};

export default BackgroundField;

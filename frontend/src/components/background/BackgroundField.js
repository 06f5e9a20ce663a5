import { useField } from "../../hooks/useField";
import { useStrings } from "../../hooks/useStrings";
import { BACKGROUND_FIELDS } from "../../rules/background";
import TextField from "../ui/TextField";

/** One of the background's text fields, by its `name` in the record. */
const BackgroundField = ({ form, name, look }) => {
    const { label, hint, example } = useStrings().background[name];
    const field = useField(
        () => form.read()[name],
        (text) => form.change({ [name]: text }),
    );
    return (
        <TextField
            label={label}
            hint={hint}
            placeholder={example}
            multiline
            look={look}
            max={BACKGROUND_FIELDS[name].max}
            {...field}
        />
    );
};

export default BackgroundField;

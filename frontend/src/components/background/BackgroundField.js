import { fieldOverflow } from "../../actions/notes";
import { useStrings } from "../../hooks/useStrings";
import { BACKGROUND_FIELDS } from "../../rules/background";
import BoundField from "../BoundField";

/** One of the background's text fields, by its `name` in the record. */
const BackgroundField = ({ form, name, look }) => {
    const { label, hint, example } = useStrings().background[name];
    const { max, overflows } = BACKGROUND_FIELDS[name];
    const hasNotes = "notes" in form.read();
    return (
        <BoundField
            label={label}
            hint={hint}
            placeholder={example}
            multiline
            look={look}
            max={max}
            overflow={overflows && hasNotes ? fieldOverflow(form, name) : undefined}
            read={() => form.read()[name]}
            write={(text) => form.change({ [name]: text })}
        />
    );
};

export default BackgroundField;

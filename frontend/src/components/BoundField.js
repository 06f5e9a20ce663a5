import { useField } from "../hooks/useField";
import TextField from "./ui/TextField";

/** A TextField, or the field given `as`, that is tied to the host's work. See `useField`. */
const BoundField = ({ as: Field = TextField, read, write, ...props }) => (
    <Field {...props} {...useField(read, write)} />
);

export default BoundField;

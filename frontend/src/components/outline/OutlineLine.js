import { isFilled, LIMITS } from "@youliao/contract";
import { View } from "react-native";
import { editOutline } from "../../actions/outlineEdits";
import { getRecord } from "../../context/useRecordsStore";
import { useField } from "../../hooks/useField";
import { useStrings } from "../../hooks/useStrings";
import AppText from "../ui/AppText";
import TextField from "../ui/TextField";

/** One of the three lines that every outline opens with, or its thread, which `isOptional`. */
const OutlineLine = ({ episodeId, name, isOptional }) => {
    const { common, outline: text } = useStrings();
    const field = useField(
        () => getRecord(episodeId, "outline")?.[name],
        (typed) => editOutline(episodeId, () => ({ [name]: typed })),
    );
    return (
        <View>
            <AppText variant="label" tone="danger">
                {text[name]}
            </AppText>
            <TextField
                label={text[name]}
                isLabelHidden
                look="line"
                multiline
                {...field}
                max={LIMITS.outlineLine}
                error={isOptional || isFilled(field.value) ? undefined : common.required}
            />
        </View>
    );
};

export default OutlineLine;

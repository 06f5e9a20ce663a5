import { isFilled, LIMITS } from "@youliao/contract";
import { View } from "react-native";
import { editOutline } from "../../actions/edits";
import { KEYSTROKE } from "../../context/redraws";
import { useRecord } from "../../hooks/useEpisode";
import { useStrings } from "../../hooks/useStrings";
import AppText from "../ui/AppText";
import TextField from "../ui/TextField";

/** One of the three lines that every outline opens with. */
const OpeningLine = ({ episodeId, name }) => {
    const { common, outline: text } = useStrings();
    const line = useRecord(episodeId, "outline", (outline) => outline?.[name] ?? "");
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
                value={line}
                max={LIMITS.outlineLine}
                error={isFilled(line) ? undefined : common.required}
                onChangeText={(typed) =>
                    editOutline(episodeId, () => ({ [name]: typed }), KEYSTROKE)
                }
            />
        </View>
    );
};

export default OpeningLine;

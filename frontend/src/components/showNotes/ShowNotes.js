import { LIMITS } from "@youliao/contract";
import { typeShowNotes } from "../../actions/showNotesEdits";
import { getRecord } from "../../context/useRecordsStore";
import { useCopy } from "../../hooks/useCopy";
import { useRecord } from "../../hooks/useEpisode";
import { useField } from "../../hooks/useField";
import { useStrings } from "../../hooks/useStrings";
import GenerateButton from "../generation/GenerateButton";
import NothingYet from "../generation/NothingYet";
import WorkScreen from "../generation/WorkScreen";
import Button from "../ui/Button";
import TextField from "../ui/TextField";

const ShowNotes = ({ episodeId }) => {
    const { groups, showNotes } = useStrings();
    const exists = useRecord(episodeId, "showNotes", Boolean);
    const read = () => getRecord(episodeId, "showNotes")?.body;
    const field = useField(read, (body) => typeShowNotes(episodeId, body));
    const copy = useCopy(read);
    if (!exists) return <NothingYet episodeId={episodeId} group="showNotes" source="script" />;

    return (
        <WorkScreen episodeId={episodeId} group="showNotes" footer={<Button {...copy} />}>
            <TextField
                label={groups.showNotes}
                isLabelHidden
                look="tall"
                multiline
                {...field}
                max={LIMITS.showNotes}
            />
            <GenerateButton
                variant="secondary"
                task={{ episodeId, kind: "showNotes" }}
                label={showNotes.regenerate}
            />
        </WorkScreen>
    );
};

export default ShowNotes;

import { LIMITS } from "@youliao/contract";
import { typeShowNotes } from "../../actions/edits";
import { getRecord } from "../../context/useRecordsStore";
import { useCopy } from "../../hooks/useCopy";
import { useRecord } from "../../hooks/useEpisode";
import { useStrings } from "../../hooks/useStrings";
import GenerateButton from "../generation/GenerateButton";
import NothingYet from "../generation/NothingYet";
import WorkScreen from "../generation/WorkScreen";
import Button from "../ui/Button";
import TextField from "../ui/TextField";

const ShowNotes = ({ episodeId }) => {
    const { groups, showNotes } = useStrings();
    const notes = useRecord(episodeId, "showNotes");
    const copy = useCopy(() => getRecord(episodeId, "showNotes").body);
    if (!notes) return <NothingYet episodeId={episodeId} group="showNotes" source="script" />;

    return (
        <WorkScreen episodeId={episodeId} group="showNotes" footer={<Button {...copy} />}>
            <TextField
                label={groups.showNotes}
                isLabelHidden
                look="tall"
                multiline
                value={notes.body}
                max={LIMITS.showNotes}
                onChangeText={(body) => typeShowNotes(episodeId, body)}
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

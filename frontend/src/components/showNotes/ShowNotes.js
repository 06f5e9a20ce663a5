import { LIMITS } from "@youliao/contract";
import { typeShowNotes } from "../../actions/showNotesEdits";
import { getRecord } from "../../context/useRecordsStore";
import { useCopy } from "../../hooks/useCopy";
import { useRecord } from "../../hooks/useEpisode";
import { useField } from "../../hooks/useField";
import { useJob } from "../../hooks/useJob";
import { useStrings } from "../../hooks/useStrings";
import GenerateButton from "../generation/GenerateButton";
import NothingYet from "../generation/NothingYet";
import WorkScreen from "../generation/WorkScreen";
import LiveText from "../script/LiveText";
import Button from "../ui/Button";
import Card from "../ui/Card";
import TextField from "../ui/TextField";
import HeldBack from "./HeldBack";

const ShowNotes = ({ episodeId }) => {
    const { groups, showNotes } = useStrings();
    const exists = useRecord(episodeId, "showNotes", Boolean);
    const read = () => getRecord(episodeId, "showNotes")?.body;
    const field = useField(read, (body) => typeShowNotes(episodeId, body));
    const copy = useCopy(read);
    const liveText = useJob(episodeId, (job) =>
        job.step === "showNotes" ? (job.liveText[0] ?? "") : undefined,
    );

    if (liveText !== undefined) {
        return (
            <WorkScreen episodeId={episodeId} group="showNotes">
                <Card>
                    <LiveText text={liveText} />
                </Card>
            </WorkScreen>
        );
    }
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
            <HeldBack episodeId={episodeId} />
            <GenerateButton
                variant="secondary"
                task={{ episodeId, kind: "showNotes" }}
                label={showNotes.regenerate}
            />
        </WorkScreen>
    );
};

export default ShowNotes;

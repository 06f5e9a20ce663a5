import { useRecord } from "../../hooks/useEpisode";
import { useStrings } from "../../hooks/useStrings";
import { OPENING_LINES } from "../../rules/outline";
import GenerateButton from "../generation/GenerateButton";
import NothingYet from "../generation/NothingYet";
import WorkScreen from "../generation/WorkScreen";
import Card from "../ui/Card";
import ApproachCard from "./ApproachCard";
import OpeningLine from "./OpeningLine";
import OutlineSections from "./OutlineSections";

const Outline = ({ episodeId }) => {
    const { outline, script } = useStrings();
    const exists = useRecord(episodeId, "outline", Boolean);
    if (!exists) return <NothingYet episodeId={episodeId} group="outline" source="background" />;

    const footer = (
        <GenerateButton
            task={{ episodeId, kind: "script", opensResult: true }}
            label={script.generate}
        />
    );

    return (
        <WorkScreen episodeId={episodeId} group="outline" footer={footer}>
            <ApproachCard episodeId={episodeId} />
            <Card className="gap-4">
                {OPENING_LINES.map((name) => (
                    <OpeningLine key={name} episodeId={episodeId} name={name} />
                ))}
            </Card>
            <OutlineSections episodeId={episodeId} />
            <GenerateButton
                variant="secondary"
                task={{ episodeId, kind: "outline" }}
                label={outline.regenerate}
            />
        </WorkScreen>
    );
};

export default Outline;

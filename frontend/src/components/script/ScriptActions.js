import { LIMITS } from "@youliao/contract";
import { addSection } from "../../actions/scriptSections";
import { restorePreviousScript } from "../../actions/versions";
import { dropUndoOffers } from "../../context/useUndoStore";
import { useRecord } from "../../hooks/useEpisode";
import { useJob } from "../../hooks/useJob";
import { useStrings } from "../../hooks/useStrings";
import { hasPreviousScript } from "../../rules/scriptVersions";
import GenerateButton from "../generation/GenerateButton";
import Button from "../ui/Button";
import { usePage } from "../ui/ScrollingPage";
import PasteButton from "./PasteButton";
import Place from "./Place";
import { usePlaces } from "./places";

/** What can be done to the script as a whole. */
const ScriptActions = ({ episodeId }) => {
    const { script: text, work } = useStrings();
    const count = useRecord(episodeId, "script", (script) => script?.sections.length);
    const hasPrevious = useRecord(
        episodeId,
        "script",
        (script) => script && hasPreviousScript(script),
    );
    const hasOutline = useRecord(episodeId, "outline", Boolean);
    const isBusy = useJob(episodeId, Boolean);
    const places = usePlaces();
    const page = usePage();
    const isFull = count >= LIMITS.scriptSections;

    const restore = () => {
        restorePreviousScript(episodeId);
        dropUndoOffers();
        page.toTop();
    };

    return (
        <Place id="actions" className="gap-2">
            <Button
                variant="secondary"
                icon="add"
                label={isFull ? text.full(LIMITS.scriptSections) : text.addSection}
                disabled={isFull}
                onPress={() =>
                    places.visit(addSection(episodeId, count), (card) => card.select(0, 0))
                }
            />
            {hasOutline && (
                <GenerateButton
                    variant="secondary"
                    icon="refresh"
                    hidesAllowance
                    task={{ episodeId, kind: "script" }}
                    label={text.regenerateAll}
                />
            )}
            <PasteButton episodeId={episodeId} variant="quiet" label={text.pasteAnother} />
            {hasPrevious && !isBusy && (
                <Button variant="quiet" icon="arrow-undo" label={work.restore} onPress={restore} />
            )}
        </Place>
    );
};

export default ScriptActions;

import { useState } from "react";
import { useCopy } from "../../hooks/useCopy";
import { useRecord } from "../../hooks/useEpisode";
import { useJob } from "../../hooks/useJob";
import { getReadingOrder } from "../../hooks/useReadingOrder";
import { useStrings } from "../../hooks/useStrings";
import { partsAsText } from "../../rules/readingOrder";
import GenerateButton from "../generation/GenerateButton";
import NothingYet from "../generation/NothingYet";
import WorkScreen from "../generation/WorkScreen";
import Button from "../ui/Button";
import BrokenDraft from "./BrokenDraft";
import LiveDraft from "./LiveDraft";
import PasteButton from "./PasteButton";
import { createPlaces, PlacesContext } from "./places";
import ScriptEditor from "./ScriptEditor";
import ScriptFooter from "./ScriptFooter";
import ScriptJumpList from "./ScriptJumpList";

const CopyScript = ({ episodeId }) => (
    <Button variant="quiet" {...useCopy(() => partsAsText(getReadingOrder(episodeId)))} />
);

const Script = ({ episodeId }) => {
    const { script: text } = useStrings();
    const exists = useRecord(episodeId, "script", Boolean);
    const isBroken = useRecord(episodeId, "partialScript", Boolean);
    const isWriting = useJob(episodeId, ({ step }) => step === "write");
    const [places] = useState(createPlaces);
    const frame = { episodeId, group: "script" };

    if (isWriting) {
        return (
            <WorkScreen {...frame}>
                <LiveDraft episodeId={episodeId} />
            </WorkScreen>
        );
    }
    if (exists) {
        return (
            <WorkScreen
                {...frame}
                actions={
                    <>
                        <CopyScript episodeId={episodeId} />
                        <ScriptJumpList episodeId={episodeId} places={places} />
                    </>
                }
                footer={<ScriptFooter episodeId={episodeId} />}
            >
                <PlacesContext value={places}>
                    <ScriptEditor episodeId={episodeId} />
                </PlacesContext>
            </WorkScreen>
        );
    }
    if (isBroken) {
        const task = { episodeId, kind: "script" };
        return (
            <WorkScreen {...frame} footer={<GenerateButton task={task} label={text.generate} />}>
                <BrokenDraft episodeId={episodeId} />
                <PasteButton episodeId={episodeId} />
            </WorkScreen>
        );
    }
    return (
        <NothingYet {...frame} source="outline">
            <PasteButton episodeId={episodeId} />
        </NothingYet>
    );
};

export default Script;

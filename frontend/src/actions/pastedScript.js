import { changeRecord, discardRecord, getRecord } from "../context/useRecordsStore";
import { flushSaves } from "../context/useSaveStore";
import { hostSection } from "../rules/script";
import { withNewScript } from "../rules/scriptVersions";
import { splitScript } from "../rules/splitScript";
import { newId } from "../services/ids";
import { dismissFailure } from "./jobs";

/** What is in the paste field. It is kept until it has become the script. */
export const getPastedText = (episodeId) => getRecord(episodeId, "pastedScript")?.text ?? "";

export const typePastedText = (episodeId, text) =>
    changeRecord(episodeId, "pastedScript", () => ({ text }));

/** Makes the pasted text the episode's script, for free. One that it replaces can be restored. */
export const adoptPastedScript = async (episodeId) => {
    const fresh = {
        episodeId,
        generatedAt: new Date().toISOString(),
        sections: splitScript(getPastedText(episodeId)).map((section) =>
            hostSection({ ...section, id: newId() }),
        ),
    };
    dismissFailure(episodeId);
    const isMade = changeRecord(episodeId, "script", (script) => withNewScript(script, fresh));
    if (isMade && (await flushSaves())) discardRecord(episodeId, "pastedScript");
};

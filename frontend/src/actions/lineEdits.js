import { getRecord } from "../context/useRecordsStore";
import { getStrings } from "../context/useSettingsStore";
import { offerUndo } from "../context/useUndoStore";
import { applyEdits, openEdits, withEditsUndone, withPassageState } from "../rules/lineEdits";
import { scriptAction } from "./scriptEdits";

const undoEdits = scriptAction(withEditsUndone);
const setState = scriptAction(withPassageState);

const apply = scriptAction((current, edits) => {
    const { script, made } = applyEdits(current, edits);
    if (made.length) {
        offerUndo(getStrings().review.applied(made.length), () =>
            undoEdits(current.episodeId, made),
        );
    }
    return script;
});

export const applyEdit = (episodeId, sectionId, passage) =>
    apply(episodeId, [{ sectionId, passage }]);

export const applyAllEdits = (episodeId) =>
    apply(
        episodeId,
        getRecord(episodeId, "script").sections.flatMap((section) =>
            openEdits(section).map((passage) => ({ sectionId: section.id, passage })),
        ),
    );

export const dismissPassage = (episodeId, sectionId, passage) => {
    setState(episodeId, sectionId, passage, "dismissed");
    offerUndo(getStrings().review.dismissed, () => setState(episodeId, sectionId, passage, "open"));
};

import { getRecord } from "../context/useRecordsStore";
import { getStrings } from "../context/useSettingsStore";
import { offerUndo } from "../context/useUndoStore";
import { applyEdits, openEdits, withEditsUndone, withPassageState } from "../rules/lineEdits";
import { standingPassages } from "../rules/review";
import { scriptAction } from "./scriptEdits";

// `showNext` goes to the next suggestion. It is offered beside Undo while there is one.

const undoEdits = scriptAction(withEditsUndone);
const setState = scriptAction(withPassageState);

const sectionsOf = (episodeId) => getRecord(episodeId, "script").sections;

const offer = (episodeId, message, undo, showNext) => {
    const hasNext = showNext && sectionsOf(episodeId).flatMap(standingPassages).length > 0;
    offerUndo(message, undo, hasNext && { label: getStrings().review.next, onPress: showNext });
};

const apply = (episodeId, edits, showNext) => {
    const { script, made } = applyEdits(getRecord(episodeId, "script"), edits);
    if (!made.length) return;
    scriptAction(() => script)(episodeId);
    const message = getStrings().review.applied(made.length);
    offer(episodeId, message, () => undoEdits(episodeId, made), showNext);
};

export const applyEdit = (episodeId, sectionId, passage, showNext) =>
    apply(episodeId, [{ sectionId, passage }], showNext);

export const applyAllEdits = (episodeId) =>
    apply(
        episodeId,
        sectionsOf(episodeId).flatMap((section) =>
            openEdits(section).map((passage) => ({ sectionId: section.id, passage })),
        ),
    );

export const dismissPassage = (episodeId, sectionId, passage, showNext) => {
    setState(episodeId, sectionId, passage, "dismissed");
    const undo = () => setState(episodeId, sectionId, passage, "open");
    offer(episodeId, getStrings().review.dismissed, undo, showNext);
};

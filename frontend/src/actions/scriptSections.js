import { LIMITS } from "@youliao/contract";
import { askForText } from "../context/useDialogStore";
import { getRecord } from "../context/useRecordsStore";
import { getStrings } from "../context/useSettingsStore";
import { offerUndo } from "../context/useUndoStore";
import { findSection } from "../rules/script";
import {
    withHeading,
    withSectionAdded,
    withSectionBack,
    withSectionMoved,
    withSectionRemoved,
    withSponsorMoved,
} from "../rules/scriptSections";
import { newId } from "../services/ids";
import { scriptAction } from "./scriptEdits";

export const moveSection = scriptAction(withSectionMoved);
export const moveSponsor = scriptAction(withSponsorMoved);

/** Adds an empty section at that index, and returns its id. */
export const addSection = (episodeId, at) => {
    const id = newId();
    scriptAction(withSectionAdded)(episodeId, at, id);
    return id;
};

export const removeSection = (episodeId, id) => {
    const { list, outline } = getStrings();
    const before = getRecord(episodeId, "script");
    scriptAction(withSectionRemoved)(episodeId, id);
    offerUndo(list.removed(outline.section(findSection(before, id).order + 1)), () =>
        scriptAction(withSectionBack)(episodeId, id, before),
    );
};

export const askToRenameSection = async (episodeId, id) => {
    const { common, script: text } = getStrings();
    const value = findSection(getRecord(episodeId, "script"), id).heading;
    const heading = await askForText({
        icon: "pencil",
        title: text.rename,
        confirmLabel: common.save,
        field: { label: text.heading, value, max: LIMITS.heading },
    });
    if (heading) scriptAction(withHeading)(episodeId, id, heading);
};

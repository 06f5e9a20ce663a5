import { changeRecord } from "../context/useRecordsStore";
import { flushSaves } from "../context/useSaveStore";
import { outlineVersions } from "../rules/outline";
import {
    removedVersions,
    sectionVersions,
    withPreviousScript,
    withSectionVersion,
} from "../rules/scriptVersions";
import { bodyVersions } from "../rules/versions";
import { dismissFailure } from "./jobs";

const HISTORIES = {
    outline: outlineVersions,
    script: {
        list: (script, id) => (id ? sectionVersions(script, id) : removedVersions(script)),
        restore: withSectionVersion,
    },
};

const historyOf = (group) => HISTORIES[group] ?? bodyVersions;

/** What can be restored in a record. For a script: of one section, or else of the removed ones. */
export const listVersions = (group, record, sectionId) =>
    record ? historyOf(group).list(record, sectionId) : [];

const restore = (episodeId, group, change) => {
    changeRecord(episodeId, group, (record) => record && change(record));
    flushSaves();
};

export const restoreVersion = (episodeId, group, versionId) =>
    restore(episodeId, group, (record) => historyOf(group).restore(record, versionId));

/** A failed check's Try again was for the script that goes, so its notice goes too. */
export const restorePreviousScript = (episodeId) => {
    dismissFailure(episodeId);
    restore(episodeId, "script", withPreviousScript);
};

import { useShallow } from "zustand/react/shallow";
import { listVersions } from "../actions/versions";
import { useRecord } from "./useEpisode";

/** The versions that can be restored, newest first. See `listVersions`. */
export const useVersions = (episodeId, group, sectionId) =>
    useRecord(
        episodeId,
        group,
        useShallow((record) => listVersions(group, record, sectionId)),
    );

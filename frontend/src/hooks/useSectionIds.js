import { useShallow } from "zustand/react/shallow";
import { useRecord } from "./useEpisode";

/** The ids of an outline's or a script's sections. Typing in a section does not change them. */
export const useSectionIds = (episodeId, group) =>
    useRecord(
        episodeId,
        group,
        useShallow((data) => data?.sections.map(({ id }) => id) ?? []),
    );

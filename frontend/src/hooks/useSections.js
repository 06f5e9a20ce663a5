import { useShallow } from "zustand/react/shallow";
import { findSection } from "../rules/script";
import { useRecord } from "./useEpisode";

/** The ids of an outline's or a script's sections. Typing in a section does not change them. */
export const useSectionIds = (episodeId, group) =>
    useRecord(
        episodeId,
        group,
        useShallow((data) => data?.sections.map(({ id }) => id) ?? []),
    );

export const useSection = (episodeId, group, sectionId) =>
    useRecord(episodeId, group, (data) => findSection(data, sectionId));

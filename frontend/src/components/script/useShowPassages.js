import { getRecord } from "../../context/useRecordsStore";
import { standingPassages } from "../../rules/review";
import { usePlaces } from "./places";

/** A function that goes to the first suggestion from a section on, or else to the script's first. */
export const useShowPassages = (episodeId) => {
    const places = usePlaces();
    return (fromOrder = 0) => {
        const { sections } = getRecord(episodeId, "script");
        const flagged = sections.filter((section) => standingPassages(section).length);
        const next = flagged.find(({ order }) => order >= fromOrder) ?? flagged[0];
        if (next) places.visit(next.id, (card) => card.review());
    };
};

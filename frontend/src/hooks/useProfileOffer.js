import { useEffect } from "react";
import { getProfile } from "../context/useProfileStore";
import { getRecord, loadRecords } from "../context/useRecordsStore";
import { filledFields, PROFILE_FIELDS } from "../rules/background";
import { useWatched } from "./useWatched";

const isUndecided = () => !getProfile().fields && !getProfile().wasOffered;

/** Whether to offer to make the show profile from this episode, which has something to give it. */
export const useProfileOffer = (episodeId) => {
    useEffect(() => {
        if (isUndecided()) loadRecords(episodeId, ["background"]);
    }, [episodeId]);
    return useWatched(() => {
        const background = isUndecided() && getRecord(episodeId, "background");
        return Boolean(background) && filledFields(background, PROFILE_FIELDS).length > 0;
    });
};

import { keepForm, useNewEpisodeStore } from "../context/useNewEpisodeStore";
import { changeProfile, getProfileFields } from "../context/useProfileStore";
import { followingProfile, profileOf } from "../rules/profile";
import { getBackground } from "./backgroundEdits";

/** No episode changes with the profile, but a New episode form that was left unsaved does. */
const changeFields = (changes) => {
    const before = getProfileFields();
    const fields = { ...before, ...changes };
    changeProfile({ fields });
    const { unsaved } = useNewEpisodeStore.getState();
    if (!unsaved) return;
    keepForm({ ...unsaved, background: followingProfile(unsaved.background, before, fields) });
};

/** The profile as a BackgroundForm, for the fields that it has. */
export const profileForm = { read: getProfileFields, change: changeFields };

export const makeProfileFrom = (episodeId) => changeFields(profileOf(getBackground(episodeId)));

export const declineProfile = () => changeProfile({ wasOffered: true });

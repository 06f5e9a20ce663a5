import { create } from "zustand";
import { profileOf } from "../rules/profile";
import { keyOf } from "../services/storage/keys";
import { readAppRecord } from "../services/storage/records";
import { queueWrite } from "../services/storage/writeQueue";
import { announceChange } from "../services/redraws";

const NO_FIELDS = profileOf();
const NO_PROFILE = { fields: null, wasOffered: false, updatedAt: null };

/** The show profile record. Read it as `useWatched(() => getProfile().fields)`. */
const useProfileStore = create(() => NO_PROFILE);

export const getProfile = () => useProfileStore.getState();

/** What a new episode starts with: empty fields, until the host has made a profile. */
export const getProfileFields = () => getProfile().fields ?? NO_FIELDS;

const setProfile = (profile) => {
    useProfileStore.setState(profile);
    announceChange();
};

export const loadProfile = async () => setProfile((await readAppRecord("profile")) ?? NO_PROFILE);

export const replaceProfile = (profile) => {
    setProfile(profile);
    queueWrite(keyOf("profile"), profile);
};

/** Replaces `fields` or `wasOffered`, to be saved within a second. */
export const changeProfile = (changes) => {
    const stamp = "fields" in changes && { updatedAt: new Date().toISOString() };
    replaceProfile({ ...getProfile(), ...changes, ...stamp });
};

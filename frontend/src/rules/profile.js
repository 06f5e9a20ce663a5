import { byField, EMPTY_BACKGROUND, PROFILE_FIELDS } from "./background";

/** The part of a background that a show keeps from week to week. */
export const profileOf = (background = EMPTY_BACKGROUND) =>
    byField(PROFILE_FIELDS, (name) => background[name]);

/** The background of an unsaved form once the profile has changed. What the host changed stays. */
export const followingProfile = (background, before, after) => ({
    ...background,
    ...byField(
        PROFILE_FIELDS.filter((name) => background[name] === before[name]),
        (name) => after[name],
    ),
});

import { insertAt, moveItem, numbered } from "./lists";
import { sponsorPlaceOf } from "./readingOrder";
import { changeSection, findSection, hostSection } from "./script";
import { withoutSection, withSectionVersion } from "./scriptVersions";

// Arranging a script. The sponsor stays between the same two sections as others come and go.

export const withSectionAdded = (script, at, id) => {
    const place = sponsorPlaceOf(script);
    const section = hostSection({ id, heading: "", body: "" });
    return {
        ...script,
        sections: numbered(insertAt(script.sections, at, section)),
        sponsorPlace: at <= place ? place + 1 : place,
    };
};

export const withSectionRemoved = (script, id) => {
    const place = sponsorPlaceOf(script);
    const isBefore = findSection(script, id).order < place;
    return { ...withoutSection(script, id), sponsorPlace: isBefore ? place - 1 : place };
};

/** Undoes the removal of a section from the script as it was `before`. */
export const withSectionBack = (script, id, before) => {
    const version = script.history.find(({ sectionId }) => sectionId === id);
    if (!version || findSection(script, id)) return script;
    return { ...withSectionVersion(script, version.id), sponsorPlace: before.sponsorPlace };
};

export const withSectionMoved = (script, id, step) => {
    const { order } = findSection(script, id);
    return { ...script, sections: numbered(moveItem(script.sections, order, order + step)) };
};

export const withHeading = (script, id, heading) =>
    changeSection(script, id, (section) => ({ ...section, heading, isEdited: true }));

export const withSponsorMoved = (script, step) => ({
    ...script,
    sponsorPlace: sponsorPlaceOf(script) + step,
});

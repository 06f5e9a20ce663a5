import { materialCount } from "./background";

/** Material has clearly grown when it has gained both this share and this many characters. */
const GROWTH_SHARE = 0.5;
const GROWTH_COUNT = 200;

/** What an outline's shortfall is a judgment of. Answers are left out: it expects those. */
export const basisOf = (background) => ({
    targetMinutes: background.targetMinutes,
    materialCount: materialCount(background),
});

/** The outline's shortfall, until the length has been shortened or the material has clearly grown. */
export const standingShortfall = (outline, background) => {
    const { shortfall, basis } = outline ?? {};
    if (!shortfall || !basis) return shortfall;
    const now = basisOf(background);
    const gained = now.materialCount - basis.materialCount;
    const hasGrown = gained >= Math.max(GROWTH_COUNT, basis.materialCount * GROWTH_SHARE);
    return hasGrown || now.targetMinutes < basis.targetMinutes ? undefined : shortfall;
};

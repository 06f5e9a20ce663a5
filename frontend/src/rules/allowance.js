export const FREE_GENERATIONS = 5;

const REMEMBERED_IDS = 50;

/** The first day of the phone's local month, as 2026-03-01. */
const periodOf = (now) => `${now.getFullYear()}-${String(now.getMonth() + 1).padStart(2, "0")}-01`;

export const freshQuota = (now) => ({
    periodStart: periodOf(now),
    generationsUsed: 0,
    countedIds: [],
    entitlement: "free",
    lastVerified: null,
});

const usedIn = (quota, now) => (quota.periodStart === periodOf(now) ? quota.generationsUsed : 0);

/**
 * How many generations may still be started. `heldIds` name those under way, which are not counted
 * yet but will be.
 */
export const generationsLeft = (quota, heldIds, now) => {
    if (quota.entitlement === "paid") return Infinity;
    const held = new Set(heldIds.filter((id) => !quota.countedIds.includes(id)));
    return Math.max(0, FREE_GENERATIONS - usedIn(quota, now) - held.size);
};

/** Whether the generation `id` may run. One that is held or counted already needs no new place. */
export const mayGenerate = (quota, heldIds, id, now) => {
    const others = heldIds.filter((held) => held !== id);
    return quota.countedIds.includes(id) || generationsLeft(quota, others, now) > 0;
};

/** Counts a generation once, however often it is reported. */
export const withCounted = (quota, id, now) =>
    quota.countedIds.includes(id)
        ? quota
        : {
              ...quota,
              periodStart: periodOf(now),
              generationsUsed: usedIn(quota, now) + (quota.entitlement === "paid" ? 0 : 1),
              countedIds: [...quota.countedIds, id].slice(-REMEMBERED_IDS),
          };

/** The generation that a script holds: its own, until the verdict arrives. */
export const generationHeldBy = (script) =>
    script?.blandStatus ? undefined : script?.generationId;

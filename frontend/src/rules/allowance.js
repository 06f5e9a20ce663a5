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
 * How many generations may still be started. `reservedIds` name those of running jobs.
 */
export const generationsLeft = (quota, reservedIds, now) => {
    if (quota.entitlement === "paid") return Infinity;
    const reserved = new Set(reservedIds.filter((id) => !quota.countedIds.includes(id)));
    return Math.max(0, FREE_GENERATIONS - usedIn(quota, now) - reserved.size);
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

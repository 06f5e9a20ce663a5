import { create } from "zustand";
import { freshQuota, withCounted } from "../rules/allowance";
import { keyOf } from "../services/storage/keys";
import { readAppRecord } from "../services/storage/records";
import { writeNow } from "../services/storage/writeQueue";

/** The Quota record. */
export const useQuotaStore = create(() => freshQuota(new Date()));

export const loadQuota = async () =>
    useQuotaStore.setState((await readAppRecord("quota")) ?? freshQuota(new Date()));

const changeQuota = (change) => {
    useQuotaStore.setState(change);
    return writeNow(keyOf("quota"), useQuotaStore.getState());
};

export const countGeneration = (id) => changeQuota((quota) => withCounted(quota, id, new Date()));

export const keepEntitlement = ({ entitlement, verifiedAt }) =>
    changeQuota({ entitlement, lastVerified: verifiedAt });

export const resetCount = () => changeQuota({ generationsUsed: 0, countedIds: [] });

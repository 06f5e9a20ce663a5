import { useShallow } from "zustand/react/shallow";
import { selectRunningIds, useJobsStore } from "../context/useJobsStore";
import { selectHeldIds, useLibraryStore } from "../context/useLibraryStore";
import { useQuotaStore } from "../context/useQuotaStore";
import { generationsLeft } from "../rules/allowance";

/** How many generations are left this month: Infinity on the paid tier. */
export const useAllowance = () => {
    const quota = useQuotaStore();
    const held = useLibraryStore(useShallow(selectHeldIds));
    const running = useJobsStore(useShallow(selectRunningIds));
    return generationsLeft(quota, [...held, ...running], new Date());
};

import { useShallow } from "zustand/react/shallow";
import { selectReservedIds, useJobsStore } from "../context/useJobsStore";
import { useQuotaStore } from "../context/useQuotaStore";
import { generationsLeft } from "../rules/allowance";
import { useToday } from "./useToday";

/** How many generations are left this month: Infinity on the paid tier. */
export const useAllowance = () => {
    const quota = useQuotaStore();
    const reservedIds = useJobsStore(useShallow(selectReservedIds));
    return generationsLeft(quota, reservedIds, useToday());
};

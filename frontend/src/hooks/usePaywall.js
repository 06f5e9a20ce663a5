import { useCallback, useEffect, useState } from "react";
import { buyProduct, findProduct, restorePurchases } from "../context/useBillingStore";
import { setAwaitingPurchase, useJobsStore } from "../context/useJobsStore";
import { useQuotaStore } from "../context/useQuotaStore";
import { goBack } from "./navigation";
import { generate } from "./useJob";
import { useBillingCall } from "./useBillingCall";

/**
 * The Paywall's state. `product` is undefined until the store answers, and null if it sells
 * nothing. Once the host has paid, it returns to where they were and carries on with their task.
 */
export const usePaywall = () => {
    const { status, run, retry } = useBillingCall();
    const [product, setProduct] = useState();
    const isPaid = useQuotaStore(({ entitlement }) => entitlement === "paid");

    const loadProduct = useCallback(async () => {
        setProduct(await findProduct());
        return "idle";
    }, []);

    useEffect(() => {
        run(loadProduct);
        return () => setAwaitingPurchase(null);
    }, [run, loadProduct]);

    useEffect(() => {
        if (!isPaid) return;
        const task = useJobsStore.getState().awaitingPurchase;
        goBack();
        if (task) generate(task);
    }, [isPaid]);

    return {
        product,
        status,
        retry,
        buy: () => run(() => buyProduct(product.id).then(() => "idle")),
        restore: () => run(restorePurchases),
    };
};

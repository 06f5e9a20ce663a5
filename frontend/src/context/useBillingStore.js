import { create } from "zustand";
import { createBilling } from "../services/billing";
import { keepEntitlement } from "./useQuotaStore";

const STORE_TIMEOUT_MS = 15_000;

/** `testOutcome` commands the test store: succeed, fail or hang. */
export const useBillingStore = create(() => ({ testOutcome: "succeed" }));

export const commandTestBilling = (testOutcome) => useBillingStore.setState({ testOutcome });

const billing = createBilling(() => useBillingStore.getState().testOutcome);

const inTime = (promise) =>
    new Promise((resolve, reject) => {
        const deadline = setTimeout(() => reject(new Error("The store is slow")), STORE_TIMEOUT_MS);
        promise.then(resolve, reject).finally(() => clearTimeout(deadline));
    });

/** The entitlement changes only on the store's word, which counts even if it comes late. */
const verify = (promise) =>
    inTime(
        promise.then((answer) => {
            keepEntitlement(answer);
            return answer.entitlement;
        }),
    );

// Each of these rejects when the store fails or is slow.

/** The paid tier, or null when this build sells nothing. */
export const findProduct = async () => (await inTime(billing.getProducts()))[0] ?? null;
export const buyProduct = (productId) => verify(billing.purchase(productId));
export const restorePurchases = () => verify(billing.restore());
export const verifyEntitlement = () => verify(billing.getEntitlement());

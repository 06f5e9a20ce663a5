import { IS_RELEASE } from "../../constants/build";
import { createTestBilling } from "./testBilling";

/**
 * What a store adapter implements. A call that can't reach the store rejects.
 *
 * @typedef {{entitlement: "free" | "paid", verifiedAt: string}} Entitlement
 * @typedef {object} Billing
 * @property {() => Promise<{id: string, price: string}[]>} getProducts
 * @property {(productId: string) => Promise<Entitlement>} purchase
 * @property {() => Promise<Entitlement>} restore
 * @property {() => Promise<Entitlement>} getEntitlement
 */

const grantNothing = async () => ({ entitlement: "free", verifiedAt: new Date().toISOString() });

/** @type {Billing} A release's billing until a store adapter takes its place. */
const noStore = {
    getProducts: async () => [],
    purchase: grantNothing,
    restore: grantNothing,
    getEntitlement: grantNothing,
};

/** @returns {Billing} */
export const createBilling = (getTestOutcome) =>
    IS_RELEASE ? noStore : createTestBilling(getTestOutcome);

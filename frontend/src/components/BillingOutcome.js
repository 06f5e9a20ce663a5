import { useQuotaStore } from "../context/useQuotaStore";
import { useStrings } from "../hooks/useStrings";
import Notice from "./ui/Notice";

/** What came of a call to the app store, as `useBillingCall` reports it. */
const BillingOutcome = ({ status, onRetry }) => {
    const { common, paywall } = useStrings();
    const isPaid = useQuotaStore(({ entitlement }) => entitlement === "paid");
    if (status === "paid") return <Notice tone="success" message={paywall.restored} />;
    if (status === "free" && !isPaid) return <Notice message={paywall.nothingToRestore} />;
    if (status !== "failed") return null;
    return (
        <Notice
            tone="danger"
            message={paywall.storeFailed}
            action={{ label: common.retry, onPress: onRetry }}
        />
    );
};

export default BillingOutcome;

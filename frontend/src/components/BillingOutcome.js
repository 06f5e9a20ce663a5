import { useStrings } from "../hooks/useStrings";
import Notice from "./ui/Notice";

/** What came of a call to the app store, as `useBillingCall` reports it. */
const BillingOutcome = ({ status, onRetry }) => {
    const { common, paywall } = useStrings();
    if (status === "paid") return <Notice tone="success" message={paywall.restored} />;
    if (status === "free") return <Notice message={paywall.nothingToRestore} />;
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

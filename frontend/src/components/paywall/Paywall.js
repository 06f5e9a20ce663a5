import { IS_RELEASE } from "../../constants/build";
import { useAllowance } from "../../hooks/useAllowance";
import { usePaywall } from "../../hooks/usePaywall";
import { useStrings } from "../../hooks/useStrings";
import { FREE_GENERATIONS } from "../../rules/allowance";
import BillingOutcome from "../BillingOutcome";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import Notice from "../ui/Notice";
import Screen from "../ui/Screen";
import TestBilling from "./TestBilling";

const Paywall = () => {
    const { paywall } = useStrings();
    const { product, status, buy, restore, retry } = usePaywall();
    const left = useAllowance();
    const isBusy = status === "busy";

    const footer = (
        <>
            <BillingOutcome status={status} onRetry={retry} />
            {product === null && <Notice message={paywall.unavailable} />}
            {product ? (
                <AppText variant="caption" tone="soft" className="text-center">
                    {IS_RELEASE ? product.price : paywall.testPrice}
                </AppText>
            ) : null}
            <Button label={paywall.buy} disabled={!product} isBusy={isBusy} onPress={buy} />
            <Button variant="quiet" label={paywall.restore} disabled={isBusy} onPress={restore} />
        </>
    );

    return (
        <Screen title={paywall.title} footer={footer}>
            <EmptyState
                icon="infinite"
                tone="generation"
                title={paywall.benefit}
                message={(left === 0 ? paywall.usedUp : paywall.freeTier)(FREE_GENERATIONS)}
            />
            {!IS_RELEASE && <TestBilling />}
        </Screen>
    );
};

export default Paywall;

import { useRelayStore } from "../../context/useRelayStore";
import { useAllowance } from "../../hooks/useAllowance";
import { useStrings } from "../../hooks/useStrings";
import AppText from "../ui/AppText";

/** The line beside a generate button: why it is off, or how many generations are left. */
const AllowanceHint = ({ isBusy, className }) => {
    const { generation } = useStrings();
    const isOnline = useRelayStore((state) => state.isOnline);
    const left = useAllowance();

    const hint = () => {
        if (!isOnline) return generation.offline;
        if (isBusy) return generation.busy;
        return left === Infinity ? generation.unlimited : generation.left(left);
    };

    return (
        <AppText variant="caption" tone={isOnline ? "muted" : "warning"} className={className}>
            {hint()}
        </AppText>
    );
};

export default AllowanceHint;

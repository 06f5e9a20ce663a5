import { useStrings } from "../../hooks/useStrings";
import AppText from "../ui/AppText";

/** An outline's first line: depth or breadth, and why. */
const ApproachLine = ({ mode, reason }) => {
    const { modes, outline: text } = useStrings();
    return (
        <AppText tone="soft">
            <AppText variant="strong">{text.approachLine(modes[mode])}</AppText>
            {reason}
        </AppText>
    );
};

export default ApproachLine;

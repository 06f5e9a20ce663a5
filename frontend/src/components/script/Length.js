import { useStrings } from "../../hooks/useStrings";
import { formatCount } from "../../rules/formatting";
import { formatReadingTime } from "../../rules/readingTime";
import AppText from "../ui/AppText";

/** How much there is to say, and how long it takes. */
const Length = ({ count }) => {
    const strings = useStrings();
    return (
        <AppText variant="caption" tone="muted">
            {`${strings.script.count(formatCount(count))} · ${formatReadingTime(count, strings)}`}
        </AppText>
    );
};

export default Length;

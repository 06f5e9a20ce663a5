import { CHARS_PER_MINUTE } from "@youliao/contract";
import { useStrings } from "../../hooks/useStrings";
import { formatReadingTime } from "../../rules/readingTime";
import AppText from "../ui/AppText";

/** The time that the outline gives a section, if it gives one. */
const SectionLength = ({ minutes }) => {
    const strings = useStrings();
    if (!minutes) return null;
    return (
        <AppText variant="caption" tone="muted">
            {strings.outline.about(formatReadingTime(minutes * CHARS_PER_MINUTE, strings))}
        </AppText>
    );
};

export default SectionLength;

import { tint } from "../../constants/theme";
import { useStrings } from "../../hooks/useStrings";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";

const LOOKS = {
    passed: { icon: "checkmark-circle", tone: "success" },
    rewritten: { icon: "sync-circle", tone: "success" },
    failed: { icon: "alert-circle", tone: "danger" },
    unchecked: { icon: "help-circle", tone: "warning" },
    stale: { icon: "time", tone: "warning" },
    checking: { icon: "search", tone: "generation" },
};

/** The result of the blandness check. With `onPress`, it opens the passages. */
const VerdictChip = ({ status, onPress }) => {
    const { verdicts, review } = useStrings();
    const { icon, tone } = LOOKS[status];
    return (
        <Touchable
            role={onPress ? "button" : undefined}
            focusable={Boolean(onPress)}
            accessibilityHint={onPress ? review.openPassages : undefined}
            onPress={onPress}
            className="min-h-11 shrink flex-row items-center gap-1.5 rounded-control px-3 active:opacity-70"
            style={{ backgroundColor: tint(tone) }}
        >
            <Icon name={icon} tone={tone} size={18} />
            <AppText variant="label" tone={tone} className="shrink">
                {verdicts[status]}
            </AppText>
            {onPress && <Icon name="chevron-forward" tone={tone} size={14} />}
        </Touchable>
    );
};

export default VerdictChip;

import { View } from "react-native";
import { tint } from "../../constants/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import AppText from "./AppText";
import Button from "./Button";
import Icon from "./Icon";

const ICONS = {
    danger: "alert-circle",
    warning: "warning",
    success: "checkmark-circle",
    info: "information-circle",
};

/**
 * A message in the page, with at most one `action` ({label, onPress}) or with other `children`.
 * One whose tone is danger, or that `isAnnounced`, is read out when it appears.
 */
const Notice = ({
    tone = "info",
    icon = ICONS[tone],
    title,
    message,
    action,
    isAnnounced,
    children,
}) => {
    const isAlert = isAnnounced || tone === "danger";
    useAnnouncement(isAlert ? (title ?? message) : null);
    return (
        <View
            role={isAlert ? "alert" : undefined}
            className="flex-row gap-3 rounded-card p-4"
            style={{ backgroundColor: tint(tone) }}
        >
            <View className={title ? "pt-1" : "pt-0"}>
                <Icon name={icon} tone={tone} />
            </View>
            <View className="flex-1 gap-1">
                {title ? <AppText variant="strong">{title}</AppText> : null}
                {message ? (
                    <AppText variant="caption" tone="soft">
                        {message}
                    </AppText>
                ) : null}
                {action || children ? (
                    <View className="mt-2 flex-row flex-wrap gap-2">
                        {action && <Button variant="compact" {...action} />}
                        {children}
                    </View>
                ) : null}
            </View>
        </View>
    );
};

export default Notice;

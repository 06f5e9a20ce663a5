import { View } from "react-native";
import AppText from "./AppText";
import Icon from "./Icon";
import { useSheet } from "./Sheet";
import Touchable from "./Touchable";

/** A choice that closes its sheet. It is led by an `icon` or a `number`, and ends in a `detail`. */
const SheetRow = ({ icon, number, title, detail, tone = "ink", isCurrent, disabled, onPress }) => {
    const showSheet = useSheet();
    return (
        <Touchable
            aria-label={title}
            aria-current={isCurrent ? "true" : undefined}
            disabled={disabled}
            className={`min-h-12 flex-row items-center gap-3 rounded-card px-2 py-2 active:bg-divider ${
                isCurrent ? "bg-card" : "bg-transparent"
            } ${disabled ? "opacity-50" : "opacity-100"}`}
            onPress={() => {
                showSheet(null);
                onPress();
            }}
        >
            <View className="min-w-6 items-center">
                {icon ? (
                    <Icon name={icon} tone={tone === "ink" ? "soft" : tone} />
                ) : (
                    <AppText variant="label" tone="danger">
                        {number}
                    </AppText>
                )}
            </View>
            <AppText
                variant={isCurrent ? "strong" : "body"}
                tone={tone}
                numberOfLines={2}
                className="flex-1"
            >
                {title}
            </AppText>
            {detail ? (
                <AppText variant="caption" tone="muted">
                    {detail}
                </AppText>
            ) : null}
        </Touchable>
    );
};

export default SheetRow;

import { ActivityIndicator } from "react-native";
import { COLORS } from "../../constants/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

const VARIANTS = {
    primary: { box: "min-h-12 bg-accent px-4", text: "strong", tone: "ink" },
    secondary: { box: "min-h-12 border border-edge px-4", text: "strong", tone: "ink" },
    compact: { box: "min-h-11 bg-divider px-4", text: "label", tone: "ink" },
    quiet: { box: "min-h-11 min-w-11 px-2", text: "label", tone: "soft" },
};

/** A pill. `icon` names an Ionicon, and `tone` a palette colour for the label. */
const Button = ({
    label,
    onPress,
    variant = "primary",
    icon,
    tone = VARIANTS[variant].tone,
    disabled = false,
    isBusy = false,
    className = "",
    ...props
}) => {
    const { box, text } = VARIANTS[variant];
    const isOff = disabled || isBusy;
    return (
        <Touchable
            aria-label={label}
            disabled={isOff}
            onPress={onPress}
            className={`flex-row items-center justify-center gap-2 rounded-control py-2 ${box} ${
                isOff ? "opacity-50" : "opacity-100"
            } active:opacity-70 ${className}`}
            {...props}
        >
            {isBusy && <ActivityIndicator color={COLORS[tone]} aria-hidden />}
            {icon && !isBusy && <Icon name={icon} tone={tone} size={text === "label" ? 16 : 20} />}
            <AppText variant={text} tone={tone} className="shrink text-center">
                {label}
            </AppText>
        </Touchable>
    );
};

export default Button;

import { Text } from "react-native";
import { COLORS } from "../../constants/theme";

const VARIANTS = {
    display: "font-strong text-display",
    title: "font-strong text-title",
    strong: "font-strong text-body",
    body: "font-regular text-body",
    label: "font-strong text-caption",
    caption: "font-regular text-caption",
};

/** All text. `tone` names a palette colour. */
const AppText = ({ variant = "body", tone = "ink", className = "", style, ...props }) => (
    <Text
        className={`${VARIANTS[variant]} ${className}`}
        style={[{ color: COLORS[tone], includeFontPadding: false }, style]}
        {...props}
    />
);

export default AppText;

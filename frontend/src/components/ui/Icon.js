import Ionicons from "@expo/vector-icons/Ionicons";
import { COLORS } from "../../constants/theme";

/** On a phone an icon is a Text, which ignores `aria-hidden`. */
const HIDDEN = {
    "aria-hidden": true,
    accessible: false,
    accessibilityElementsHidden: true,
    importantForAccessibility: "no-hide-descendants",
};

/** A decorative Ionicon: its meaning belongs in the label of whatever holds it. */
const Icon = ({ name, tone = "ink", size = 20 }) => (
    <Ionicons name={name} size={size} color={COLORS[tone]} {...HIDDEN} />
);

export default Icon;

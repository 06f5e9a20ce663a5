import Ionicons from "@expo/vector-icons/Ionicons";
import { COLORS } from "../../constants/theme";

/** A decorative Ionicon: its meaning belongs in the label of whatever holds it. */
const Icon = ({ name, tone = "ink", size = 20 }) => (
    <Ionicons name={name} size={size} color={COLORS[tone]} aria-hidden />
);

export default Icon;

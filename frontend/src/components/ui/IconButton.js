import { Pressable } from "react-native";
import Icon from "./Icon";

/** A 44 pt button with no visible text. `label` is what a screen reader says. */
const IconButton = ({ icon, label, onPress, tone = "soft", disabled = false, ...props }) => (
    <Pressable
        role="button"
        aria-label={label}
        disabled={disabled}
        onPress={() => onPress()}
        className="h-11 w-11 items-center justify-center rounded-full active:bg-divider"
        {...props}
    >
        <Icon name={icon} tone={disabled ? "edge" : tone} size={22} />
    </Pressable>
);

export default IconButton;

import Icon from "./Icon";
import Touchable from "./Touchable";

/** A 44 pt button with no visible text. `label` is what a screen reader says. */
const IconButton = ({ icon, label, onPress, tone = "soft", disabled = false, ...props }) => (
    <Touchable
        aria-label={label}
        disabled={disabled}
        onPress={onPress}
        className="h-11 w-11 items-center justify-center rounded-full active:bg-divider"
        {...props}
    >
        <Icon name={icon} tone={disabled ? "edge" : tone} size={22} />
    </Touchable>
);

export default IconButton;

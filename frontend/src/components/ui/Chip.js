import AppText from "./AppText";
import Touchable from "./Touchable";

/** A small choice that is on or off. */
const Chip = ({ label, isOn, onPress }) => (
    <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={isOn}
        onPress={onPress}
        className={`min-h-11 justify-center rounded-control border px-3 active:opacity-70 ${
            isOn ? "border-ink bg-ink" : "border-edge bg-transparent"
        }`}
    >
        <AppText variant="label" tone={isOn ? "page" : "soft"}>
            {label}
        </AppText>
    </Touchable>
);

export default Chip;

import { View } from "react-native";
import AppText from "./AppText";
import Touchable from "./Touchable";

/**
 * One choice among a few. `label` names the group for a screen reader.
 *
 * @param {{options: {value: *, label: string, spokenLabel?: string}[]}} props
 */
const Segments = ({ label, options, value, onChange, disabled = false }) => (
    <View
        role="radiogroup"
        aria-label={label}
        className={`flex-row rounded-control bg-panel ${disabled ? "opacity-50" : "opacity-100"}`}
    >
        {options.map((option) => {
            const isChosen = option.value === value;
            return (
                <Touchable
                    key={option.value}
                    role="radio"
                    aria-label={option.spokenLabel ?? option.label}
                    aria-checked={isChosen}
                    disabled={disabled}
                    onPress={() => isChosen || onChange(option.value)}
                    className={`min-h-11 flex-1 items-center justify-center rounded-control px-1 active:opacity-70 ${
                        isChosen ? "bg-accent" : "bg-transparent"
                    }`}
                >
                    <AppText
                        variant={isChosen ? "strong" : "body"}
                        tone={isChosen ? "ink" : "soft"}
                        className="text-center"
                    >
                        {option.label}
                    </AppText>
                </Touchable>
            );
        })}
    </View>
);

export default Segments;

import { View } from "react-native";
import { PROMPTER_FONT, PROMPTER_SPEED } from "../../constants/preferences";
import { changeSettings, useSettingsStore } from "../../context/useSettingsStore";
import { useStrings } from "../../hooks/useStrings";
import { readingRate } from "../../rules/prompter";
import AppText from "../ui/AppText";
import IconButton from "../ui/IconButton";

const FONT_STEP = 4;

/** Larger than this, the labels wrap and take their room from the script. */
const LABEL = { maxFontSizeMultiplier: 1.3 };

/** Steps one of the settings through its `range`. */
const Stepper = ({ setting, range, step = 1, less, more, describe, detail }) => {
    const value = useSettingsStore((settings) => settings[setting]);
    const moveBy = (change) => () => changeSettings({ [setting]: value + change });
    return (
        <View className="flex-1 flex-row items-center rounded-control bg-panel">
            <IconButton
                icon="remove"
                label={less}
                repeats
                disabled={value <= range.min}
                onPress={moveBy(-step)}
            />
            <View
                accessible
                aria-live="polite"
                className="pointer-events-none -mx-2 flex-1 items-center"
            >
                <AppText variant="label" {...LABEL}>
                    {describe(value)}
                </AppText>
                {detail && (
                    <AppText variant="caption" tone="muted" {...LABEL}>
                        {detail(value)}
                    </AppText>
                )}
            </View>
            <IconButton
                icon="add"
                label={more}
                repeats
                disabled={value >= range.max}
                onPress={moveBy(step)}
            />
        </View>
    );
};

const PrompterSettings = () => {
    const { studio } = useStrings();
    return (
        <View className="flex-row gap-2">
            <Stepper
                setting="fontSize"
                range={PROMPTER_FONT}
                step={FONT_STEP}
                less={studio.smaller}
                more={studio.larger}
                describe={studio.fontSize}
            />
            <Stepper
                setting="scrollSpeed"
                range={PROMPTER_SPEED}
                less={studio.slower}
                more={studio.faster}
                describe={studio.speed}
                detail={(speed) => studio.rate(readingRate(speed))}
            />
        </View>
    );
};

export default PrompterSettings;

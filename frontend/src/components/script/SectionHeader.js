import { View } from "react-native";
import { useStrings } from "../../hooks/useStrings";
import { formatCount, formatMinutes } from "../../rules/formatting";
import AppText from "../ui/AppText";

const SectionHeader = ({ position, heading, count }) => {
    const { outline, script } = useStrings();
    return (
        <View className="gap-1 border-b border-divider pb-3">
            <View className="flex-row flex-wrap justify-between gap-x-4">
                <AppText variant="label" tone="danger">
                    {outline.section(position)}
                </AppText>
                <AppText variant="caption" tone="muted">
                    {`${script.count(formatCount(count))} · ${script.minutes(formatMinutes(count))}`}
                </AppText>
            </View>
            <AppText variant="strong" role="heading" aria-level={2}>
                {heading}
            </AppText>
        </View>
    );
};

export default SectionHeader;

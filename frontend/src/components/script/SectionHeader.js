import { View } from "react-native";
import { useStrings } from "../../hooks/useStrings";
import AppText from "../ui/AppText";
import Length from "./Length";

/** A section's number, its length unless `count` is null, its heading, and `children` at the end. */
const SectionHeader = ({ order, heading, count, children }) => {
    const { outline } = useStrings();
    return (
        <View className="flex-row items-start">
            <View className="flex-1 gap-0.5">
                <View className="flex-row flex-wrap gap-x-3">
                    <AppText variant="label" tone="danger">
                        {outline.section(order + 1)}
                    </AppText>
                    {count !== null && <Length count={count} />}
                </View>
                {heading ? (
                    <AppText variant="strong" role="heading" aria-level={2}>
                        {heading}
                    </AppText>
                ) : null}
            </View>
            {children && <View className="-mb-3 -mr-3 -mt-3">{children}</View>}
        </View>
    );
};

export default SectionHeader;

import { View } from "react-native";
import AppText from "./AppText";

/** Names a part of a page, or with `isLabel` a field, with an optional line under it. */
const Heading = ({ title, hint, isLabel, className = "" }) => (
    <View className={className}>
        <AppText variant="strong" {...(!isLabel && { role: "heading", "aria-level": 2 })}>
            {title}
        </AppText>
        {hint ? (
            <AppText variant="caption" tone="muted">
                {hint}
            </AppText>
        ) : null}
    </View>
);

export default Heading;

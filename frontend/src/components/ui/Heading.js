import { View } from "react-native";
import AppText from "./AppText";

/** Names a part of a page, with an optional line under it. */
const Heading = ({ title, hint, className = "" }) => (
    <View className={className}>
        <AppText variant="strong" role="heading" aria-level={2}>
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

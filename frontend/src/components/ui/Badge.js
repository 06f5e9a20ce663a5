import { View } from "react-native";
import { tint } from "../../constants/theme";
import AppText from "./AppText";

/** A pill of coloured text on a tint of the same palette colour. */
const Badge = ({ label, tone = "soft" }) => (
    <View className="rounded-full px-2.5 py-0.5" style={{ backgroundColor: tint(tone) }}>
        <AppText variant="label" tone={tone}>
            {label}
        </AppText>
    </View>
);

export default Badge;

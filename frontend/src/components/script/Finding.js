import { View } from "react-native";
import { useStrings } from "../../hooks/useStrings";
import AppText from "../ui/AppText";

const TONES = { invented: "danger", avoid: "danger", missing: "warning" };

/** What kind of thing the check found, and its reason. */
const Finding = ({ passage: { kind, reason }, className }) => {
    const { kinds } = useStrings().review;
    return (
        <View className={className}>
            <AppText variant="label" tone={TONES[kind] ?? "generation"}>
                {kinds[kind] ?? kinds.generic}
            </AppText>
            {reason ? (
                <AppText variant="caption" tone="soft">
                    {reason}
                </AppText>
            ) : null}
        </View>
    );
};

export default Finding;

import { View } from "react-native";
import { tint } from "../../constants/theme";
import { useRelayStore } from "../../context/useRelayStore";
import { flushSaves, useSaveStore } from "../../context/useSaveStore";
import { useStrings } from "../../hooks/useStrings";
import AppText from "./AppText";
import Notice from "./Notice";

/** What every screen has to say: that drafts are sample text, or that a save has failed. */
const StatusStrips = () => {
    const { common, storage } = useStrings();
    const isStandIn = useRelayStore((state) => state.isStandIn);
    const hasFailed = useSaveStore((state) => state.hasFailed);
    return (
        <>
            {isStandIn && (
                <View className="mb-2 px-4 py-1" style={{ backgroundColor: tint("warning") }}>
                    <AppText variant="caption" tone="warning" className="text-center">
                        {common.sampleText}
                    </AppText>
                </View>
            )}
            {hasFailed && (
                <View className="px-4 pb-2">
                    <Notice
                        tone="danger"
                        message={storage.saveFailed}
                        action={{ label: storage.saveAgain, onPress: flushSaves }}
                    />
                </View>
            )}
        </>
    );
};

export default StatusStrips;

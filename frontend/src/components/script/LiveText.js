import { memo } from "react";
import { View } from "react-native";
import { modelSection } from "../../rules/script";
import MarkedText from "./MarkedText";

/** Text that is still being written, with grey lines where more is to come. */
const LiveText = ({ text }) => (
    <View className="gap-3">
        {text ? <MarkedText section={modelSection({ body: text.trimEnd() })} /> : null}
        {!text && <View className="mt-2 h-3 rounded-full bg-panel" />}
        <View className="mb-1 h-3 w-2/3 rounded-full bg-panel" />
    </View>
);

export default memo(LiveText);

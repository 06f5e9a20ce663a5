import { memo } from "react";
import { View } from "react-native";
import { modelSection } from "../../rules/script";
import MarkedText from "./MarkedText";

/** A model's text, with grey lines where more is to come. */
const LiveText = ({ text, isArriving = true }) => (
    <View className="gap-3">
        {text ? <MarkedText section={modelSection({ body: text.trimEnd() })} /> : null}
        {isArriving && !text && <View className="mt-2 h-3 rounded-full bg-divider" />}
        {isArriving && <View className="mb-1 h-3 w-2/3 rounded-full bg-divider" />}
    </View>
);

export default memo(LiveText);

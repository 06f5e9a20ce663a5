import { memo } from "react";
import { View } from "react-native";
import MarkedText from "./MarkedText";

/** Text that is still being written, with grey lines where more is to come. */
const LiveText = ({ text }) => (
    <View className="gap-3">
        {text ? <MarkedText section={{ body: text.trimEnd(), passages: [], notes: [] }} /> : null}
        {!text && <View className="mt-2 h-3 rounded-full bg-panel" />}
        <View className="mb-1 h-3 w-2/3 rounded-full bg-panel" />
    </View>
);

export default memo(LiveText);

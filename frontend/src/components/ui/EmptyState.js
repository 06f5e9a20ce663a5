import { View } from "react-native";
import AppText from "./AppText";
import Button from "./Button";
import IconTile from "./IconTile";

/**
 * What a screen shows in place of content. `action` is `{label, onPress}`, and `level` the
 * heading's.
 */
const EmptyState = ({ icon, tone, title, message, action, level = 2 }) => (
    <View className="grow items-center justify-center gap-2 px-4 py-6">
        <IconTile name={icon} tone={tone} size={96} isRound />
        <AppText variant="title" role="heading" aria-level={level} className="mt-4 text-center">
            {title}
        </AppText>
        <AppText tone="muted" className="text-center">
            {message}
        </AppText>
        {action && <Button className="mt-4 min-w-44" {...action} />}
    </View>
);

export default EmptyState;

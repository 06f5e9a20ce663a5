import { View } from "react-native";
import AppText from "./AppText";
import Icon from "./Icon";
import IconTile from "./IconTile";
import Touchable from "./Touchable";

/** A row that leads somewhere: an icon tile, a title of up to two lines, and a line under it. */
const ListCard = ({ icon, tone, title, label, onPress, children, ...props }) => (
    <Touchable
        aria-label={label}
        onPress={onPress}
        className="flex-row items-center gap-3 rounded-card bg-panel p-3 active:bg-divider"
        {...props}
    >
        <IconTile name={icon} tone={tone} />
        <View className="flex-1 gap-0.5">
            <AppText variant="strong" numberOfLines={2}>
                {title}
            </AppText>
            <View className="flex-row flex-wrap items-center gap-x-2">{children}</View>
        </View>
        <Icon name="chevron-forward" tone="muted" size={16} />
    </Touchable>
);

export default ListCard;

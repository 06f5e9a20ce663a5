import { View } from "react-native";
import { useStrings } from "../../hooks/useStrings";
import AppText from "../ui/AppText";
import IconButton from "../ui/IconButton";

/** A note or an answer: its `title`, a bin that a screen reader calls by `name`, and its field. */
const RemovableItem = ({ name, title = name, onRemove, children }) => {
    const { list } = useStrings();
    return (
        <View>
            <View className="-mr-2 flex-row items-center gap-2">
                <AppText variant="label" tone="soft" className="flex-1">
                    {title}
                </AppText>
                <IconButton icon="trash-outline" label={list.remove(name)} onPress={onRemove} />
            </View>
            {children}
        </View>
    );
};

export default RemovableItem;

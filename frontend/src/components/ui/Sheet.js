import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStrings } from "../../hooks/useStrings";
import Heading from "./Heading";
import IconButton from "./IconButton";
import Overlay from "./Overlay";
import Touchable from "./Touchable";

/** A panel at the foot of the screen, open while it is mounted. Its content scrolls. */
const Sheet = ({ title, onClose, children }) => {
    const { common } = useStrings();
    const insets = useSafeAreaInsets();
    return (
        <Overlay label={title} onClose={onClose}>
            <Touchable
                role="none"
                aria-hidden
                tabIndex={-1}
                onPress={onClose}
                className="grow"
                style={{ minHeight: insets.top + 24 }}
            />
            <View
                testID="sheet"
                className="w-full max-w-2xl shrink self-center rounded-t-control bg-panel"
                style={{ paddingBottom: insets.bottom }}
            >
                <View className="flex-row items-center py-2 pl-4 pr-2">
                    <Heading title={title} className="flex-1" />
                    <IconButton icon="close" label={common.close} onPress={onClose} />
                </View>
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerClassName="px-2 pb-4"
                >
                    {children}
                </ScrollView>
            </View>
        </Overlay>
    );
};

export default Sheet;

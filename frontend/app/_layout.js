import "../global.css";
import { Slot } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import FullScreenMessage from "../src/components/FullScreenMessage";
import DialogHost from "../src/components/ui/DialogHost";
import { LastTapShield } from "../src/components/ui/TapShield";
import { COLORS } from "../src/constants/theme";
import { launch } from "../src/actions/launch";
import { useLaunch } from "../src/hooks/useLaunch";
import { useStrings } from "../src/hooks/useStrings";

const RootLayout = () => {
    const status = useLaunch();
    const { common, launchFailed } = useStrings();
    return (
        <GestureHandlerRootView style={{ flex: 1, backgroundColor: COLORS.page }}>
            <StatusBar style="light" />
            {status === "ready" && <Slot />}
            {status === "failed" && (
                <FullScreenMessage
                    {...launchFailed}
                    action={{ label: common.retry, onPress: launch }}
                />
            )}
            <LastTapShield />
            <DialogHost />
        </GestureHandlerRootView>
    );
};

export default RootLayout;

import { useNavigation } from "expo-router";
import { useEffect } from "react";

/** While `isGuarded`, the screen is left only once `askToLeave` has resolved to true. */
export const useLeaveGuard = (isGuarded, askToLeave) => {
    const navigation = useNavigation();

    // The iOS back swipe has closed the screen before it can be refused, so it is off meanwhile.
    useEffect(() => {
        navigation.setOptions({ gestureEnabled: !isGuarded });
    }, [navigation, isGuarded]);

    useEffect(() => {
        if (!isGuarded) return undefined;
        return navigation.addListener("beforeRemove", async (event) => {
            event.preventDefault();
            if (await askToLeave()) navigation.dispatch(event.data.action);
        });
    }, [navigation, isGuarded, askToLeave]);
};

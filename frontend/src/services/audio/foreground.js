import { AppState, Platform } from "react-native";

/** Resolves once the app is in front. iOS refuses to record while its permission prompt closes. */
export const untilInFront = () =>
    new Promise((resolve) => {
        if (!["inactive", "background"].includes(AppState.currentState)) return resolve();
        const subscription = AppState.addEventListener("change", (state) => {
            if (state !== "active") return;
            subscription.remove();
            resolve();
        });
    });

let ownWindows = 0;

/** On Android the app's own dialogs take its focus too. Returns a function for when one closes. */
export const holdOwnWindow = () => {
    ownWindows += 1;
    return () => void (ownWindows -= 1);
};

/** Calls back when something else takes the screen. Returns a function that stops listening. */
export const onCovered = (callback) => {
    const subscriptions = [
        AppState.addEventListener("change", (state) => {
            if (state !== "active") callback();
        }),
    ];
    // Android has no "inactive": a window over the app only takes its focus.
    if (Platform.OS === "android") {
        subscriptions.push(AppState.addEventListener("blur", () => ownWindows === 0 && callback()));
    }
    return () => subscriptions.forEach((subscription) => subscription?.remove());
};

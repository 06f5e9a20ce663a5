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

/** Calls back when something else takes the screen. Returns a function that stops listening. */
export const onCovered = (callback) => {
    const subscriptions = [
        AppState.addEventListener("change", (state) => {
            if (state !== "active") callback();
        }),
    ];
    // Android has no "inactive": a window over the app only takes its focus.
    if (Platform.OS === "android") subscriptions.push(AppState.addEventListener("blur", callback));
    return () => subscriptions.forEach((subscription) => subscription?.remove());
};

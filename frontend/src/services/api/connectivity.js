import NetInfo from "@react-native-community/netinfo";

/** Tells `onChange` whether the phone is online, and returns a function that stops it. */
export const watchConnection = (onChange) => {
    // Left to itself, NetInfo pings an outside host to learn whether the internet is reachable.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
};

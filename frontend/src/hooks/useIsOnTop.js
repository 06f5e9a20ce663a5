import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

/** False while another screen lies over this one. */
export const useIsOnTop = () => {
    const [isOnTop, setIsOnTop] = useState(true);
    useFocusEffect(
        useCallback(() => {
            setIsOnTop(true);
            return () => setIsOnTop(false);
        }, []),
    );
    return isOnTop;
};

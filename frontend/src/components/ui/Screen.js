import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { flushSaves } from "../../context/useSaveStore";
import { dropUndoOffers } from "../../context/useUndoStore";
import { goBack } from "../../hooks/navigation";
import { useStrings } from "../../hooks/useStrings";
import AppText from "./AppText";
import IconButton from "./IconButton";
import KeyboardRoom from "./KeyboardRoom";
import ScrollingPage from "./ScrollingPage";
import Sheet, { SheetContext } from "./Sheet";
import StatusStrips from "./StatusStrips";
import TapShield from "./TapShield";
import UndoBar from "./UndoBar";

const onLeaving = () => () => {
    flushSaves();
    dropUndoOffers();
};

/** When one kind of footer gives way to another, as Cancel does when a job ends, it is shielded. */
const Footer = ({ children }) => {
    const [shown, setShown] = useState({ kind: children.type, changes: 0 });
    if (shown.kind !== children.type) setShown({ kind: children.type, changes: shown.changes + 1 });
    return (
        <View className="gap-2 border-t border-divider px-4 py-3">
            {children}
            {shown.changes > 0 && <TapShield key={shown.changes} />}
        </View>
    );
};

/**
 * The frame of every screen: safe areas, a header with `actions` on its right, the content, and a
 * `footer` within reach of the thumb. With `scrolls={false}` the content is unpadded and scrolls
 * itself. `isRoot` gives a large title and no back button.
 */
const Screen = ({ title, actions, footer, scrolls = true, isRoot, onBack = goBack, children }) => {
    const { common } = useStrings();
    const insets = useSafeAreaInsets();
    const [sheet, showSheet] = useState(null);
    const closeSheet = useCallback(() => showSheet(null), []);
    useFocusEffect(onLeaving);

    return (
        <SheetContext value={showSheet}>
            <KeyboardRoom className="flex-1 bg-page">
                <View
                    role="main"
                    aria-hidden={Boolean(sheet)}
                    inert={Boolean(sheet)}
                    className="w-full max-w-2xl flex-1 self-center"
                    style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
                >
                    <View
                        className={`min-h-14 flex-row items-center pr-2 ${isRoot ? "pl-4" : "pl-1"}`}
                    >
                        {!isRoot && (
                            <IconButton
                                icon="chevron-back"
                                tone="ink"
                                label={common.back}
                                onPress={onBack}
                            />
                        )}
                        <AppText
                            variant={isRoot ? "title" : "strong"}
                            role="heading"
                            numberOfLines={1}
                            className="flex-1"
                        >
                            {title}
                        </AppText>
                        {actions}
                    </View>
                    <StatusStrips />
                    <View className="flex-1">
                        {scrolls ? <ScrollingPage>{children}</ScrollingPage> : children}
                    </View>
                    <UndoBar />
                    {footer ? <Footer>{footer}</Footer> : null}
                </View>
                {sheet && <Sheet {...sheet} onClose={closeSheet} />}
            </KeyboardRoom>
        </SheetContext>
    );
};

export default Screen;

import { createContext, useContext, useMemo, useRef } from "react";
import { ScrollView, View } from "react-native";

const PageContext = createContext(null);
const HEADROOM = 96;

/**
 * The page that a component is in. `reveal(view, fraction)` scrolls to a point that far down the
 * view, and `toTop()` to the start. `revealFirst(occasion, view, fraction)` heeds only the first
 * view that asks on one occasion. `jumpTo(view, headroom)` goes there at once, and
 * `offset()` and `scrollBy(distance)` are for dragging.
 */
export const usePage = () => useContext(PageContext);

/** A padded column that scrolls, and keeps the caret clear of the iOS keyboard. */
const ScrollingPage = ({ children }) => {
    const scrollRef = useRef(null);
    const offset = useRef(0);
    const contentRef = useRef(null);
    const page = useMemo(() => {
        const scrollTo = (y, animated = true) =>
            scrollRef.current?.scrollTo({ y: Math.max(0, y), animated });
        const reveal = (view, fraction = 0) =>
            view?.measureLayout(contentRef.current, (_x, y, _width, height) =>
                scrollTo(y + height * fraction - HEADROOM),
            );
        let lastOccasion;
        const revealFirst = (occasion, ...place) => {
            if (occasion !== lastOccasion) reveal(...place);
            lastOccasion = occasion;
        };
        return {
            toTop: () => scrollTo(0),
            reveal,
            revealFirst,
            jumpTo: (view, headroom = 8) =>
                view?.measureLayout(contentRef.current, (_x, y) => scrollTo(y - headroom, false)),
            offset: () => offset.current,
            scrollBy: (distance) => scrollTo(offset.current + distance, false),
        };
    }, []);

    return (
        <ScrollView
            ref={scrollRef}
            tabIndex={0}
            scrollEventThrottle={16}
            onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
            automaticallyAdjustKeyboardInsets
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1 }}
        >
            <View ref={contentRef} collapsable={false} className="grow gap-4 px-4 pb-8 pt-2">
                <PageContext value={page}>{children}</PageContext>
            </View>
        </ScrollView>
    );
};

export default ScrollingPage;

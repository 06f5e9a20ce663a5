import { createContext, useContext, useEffect, useMemo, useRef, useState } from "react";
import { Dimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { dragPosition, shiftOf } from "../../rules/dragging";
import Icon from "./Icon";
import { usePage } from "./ScrollingPage";

const DragContext = createContext(null);

/** The page scrolls while a card is held this near the window's top or bottom. */
const EDGE = 150;
const SCROLL_STEP = 12;
const FRAME_MS = 16;

/** Where a finger picks up the card at `index` of the DragList around it. */
export const DragHandle = ({ index }) => {
    const { begin, move, end } = useContext(DragContext);
    const pan = useMemo(
        () =>
            Gesture.Pan()
                .runOnJS(true)
                .minDistance(0)
                .onBegin(({ absoluteY }) => begin(index, absoluteY))
                .onUpdate(({ absoluteY }) => move(absoluteY))
                .onFinalize((_, isDropped) => end(isDropped)),
        [index, begin, move, end],
    );
    return (
        <GestureDetector gesture={pan}>
            <View
                testID={`drag-${index}`}
                collapsable={false}
                className="h-11 w-11 items-center justify-center"
            >
                <Icon name="reorder-three" tone="muted" size={24} />
            </View>
        </GestureDetector>
    );
};

/**
 * Keyed `cards` in a column, each with a DragHandle. They stay in the page's own flow, and nothing
 * runs until one is picked up, so a list costs typing nothing.
 */
const DragList = ({ cards, onMove }) => {
    const page = usePage();
    const [drag, setDrag] = useState(null);
    const heights = useRef(new Map());
    const latest = useRef(null);
    useEffect(() => {
        latest.current = { cards, onMove };
    });

    const handlers = useMemo(() => {
        let held = null;
        const follow = () => {
            const { from, startY, y, startOffset, sizes } = held;
            const distance = y - startY + page.offset() - startOffset;
            held.place = dragPosition(sizes, from, distance);
            held.isAtEnd = held.place.shift !== distance;
            setDrag({ from, height: sizes[from], ...held.place });
        };
        const scrollAtEdge = () => {
            const { y, startY, isAtEnd } = held;
            const isUp = y < Math.min(EDGE, startY);
            const isDown = y > Math.max(Dimensions.get("window").height - EDGE, startY);
            if (isAtEnd || !(isUp || isDown)) return;
            page.scrollBy(isUp ? -SCROLL_STEP : SCROLL_STEP);
            follow();
        };
        const end = (isDropped) => {
            if (!held) return;
            const { from, place, timer } = held;
            clearInterval(timer);
            held = null;
            setDrag(null);
            if (isDropped && place && place.to !== from) latest.current.onMove(from, place.to);
        };
        return {
            begin: (from, y) => {
                end(false);
                const sizes = latest.current.cards.map(({ key }) => heights.current.get(key));
                const timer = setInterval(scrollAtEdge, FRAME_MS);
                held = { from, y, startY: y, startOffset: page.offset(), sizes, timer };
            },
            move: (y) => {
                if (!held) return;
                held.y = y;
                follow();
            },
            end,
        };
    }, [page]);
    useEffect(() => () => handlers.end(false), [handlers]);

    const styleOf = (index) => ({
        zIndex: index === drag.from ? 1 : 0,
        opacity: index === drag.from ? 0.9 : 1,
        transform: [{ translateY: shiftOf(index, drag) }],
    });

    return (
        <View className="-mb-2">
            <DragContext value={handlers}>
                {cards.map((card, index) => (
                    <View
                        key={card.key}
                        collapsable={false}
                        className="pb-2"
                        style={drag && styleOf(index)}
                        onLayout={({ nativeEvent }) =>
                            heights.current.set(card.key, nativeEvent.layout.height)
                        }
                    >
                        {card}
                    </View>
                ))}
            </DragContext>
        </View>
    );
};

export default DragList;

import { useCallback, useEffect, useLayoutEffect, useMemo, useRef } from "react";
import { advancePlace, offsetOfPlace, placeAtOffset } from "../rules/prompter";

/** How long after the last sign of a hand, or of a reflow, its scroll events may still come. */
const SETTLE_MS = 300;
/** Scroll views round their offset to pixels. */
const ROUNDING = 2;
/** After a longer stall the text carries on from where it stood, and does not leap. */
const LONGEST_FRAME_MS = 250;

const createMotion = () => ({
    heights: [],
    place: 0,
    sentOffset: 0,
    seenOffset: 0,
    holds: new Set(),
    handUntil: 0,
    reflowUntil: 0,
    realignFrame: null,
});

/**
 * Moves a scroll view through the script at a reading rate, outside React's rendering. The hand
 * always wins, and the same words stay on the reading line when the font size changes.
 * `onMove(place)` hears of each move by the clock or the hand, and not of `goTo(place)`.
 */
export const usePrompterScroll = ({ paragraphCount, count, speed, fontSize, isMoving, onMove }) => {
    const scrollRef = useRef(null);
    const motion = useRef(null);
    motion.current ??= createMotion();

    useLayoutEffect(() => {
        const { current } = motion;
        current.heights = Array.from(
            { length: paragraphCount },
            (_, at) => current.heights[at] ?? 0,
        );
        current.moveTo = (place) => {
            current.place = place;
            onMove(place);
        };
    }, [paragraphCount, onMove]);

    const show = useCallback(() => {
        const { current } = motion;
        current.sentOffset = offsetOfPlace(current.heights, current.place);
        scrollRef.current?.scrollTo({ y: current.sentOffset, animated: false });
    }, []);

    const realign = useCallback(() => {
        cancelAnimationFrame(motion.current.realignFrame);
        motion.current.realignFrame = requestAnimationFrame(show);
    }, [show]);

    // As measured text reflows, the view shifts by itself before any new height is reported.
    useLayoutEffect(() => {
        const { current } = motion;
        if (current.heights.some(Boolean)) current.reflowUntil = Infinity;
        return () => cancelAnimationFrame(current.realignFrame);
    }, [fontSize]);

    const onParagraphHeight = useCallback(
        (index, height) => {
            // In a browser, a screen under another has no size.
            if (height === 0) return;
            const { current } = motion;
            const now = performance.now();
            current.heights[index] = height;
            if (now < current.reflowUntil) current.reflowUntil = now + SETTLE_MS;
            realign();
        },
        [realign],
    );

    useEffect(() => {
        if (!isMoving || speed === 0) return undefined;
        const { current } = motion;
        let last = performance.now();
        let frame;
        const step = () => {
            const now = performance.now();
            if (current.holds.size === 0 && now >= current.handUntil) {
                const ms = Math.min(now - last, LONGEST_FRAME_MS);
                const pace = { heights: current.heights, count, speed };
                current.moveTo(advancePlace(pace, current.place, ms));
                show();
            }
            last = now;
            frame = requestAnimationFrame(step);
        };
        frame = requestAnimationFrame(step);
        return () => cancelAnimationFrame(frame);
    }, [isMoving, speed, count, show]);

    const scrollProps = useMemo(() => {
        const { current } = motion;
        const hold = (kind) => () => current.holds.add(kind);
        const letGo = (kind) => () => {
            current.holds.delete(kind);
            current.handUntil = performance.now() + SETTLE_MS;
        };
        const onScroll = ({ nativeEvent }) => {
            const now = performance.now();
            const offset = nativeEvent.contentOffset.y;
            // Our own scrolling is reported a little late. Anything else is a hand, wheel or key.
            const isEcho =
                offset >= current.seenOffset - ROUNDING && offset <= current.sentOffset + ROUNDING;
            const isOurs = now < current.reflowUntil || (isEcho && now >= current.handUntil);
            current.seenOffset = offset;
            if (isOurs && current.holds.size === 0) return;
            const { heights } = current;
            const isAtEnd = placeAtOffset(heights, offset + ROUNDING) === heights.length;
            current.moveTo(isAtEnd ? heights.length : placeAtOffset(heights, offset));
            current.sentOffset = offset;
            current.handUntil = now + SETTLE_MS;
        };
        return {
            ref: scrollRef,
            onScroll,
            scrollEventThrottle: 1,
            onContentSizeChange: realign,
            onTouchStart: hold("touch"),
            onTouchEnd: letGo("touch"),
            // A phone cancels the touch as its scroll view takes over, and reports the drag instead.
            onTouchCancel: letGo("touch"),
            onScrollBeginDrag: hold("drag"),
            onScrollEndDrag: letGo("drag"),
        };
    }, [realign]);

    const goTo = useCallback(
        (place, { isNewText } = {}) => {
            const { current } = motion;
            current.place = place;
            current.handUntil = 0;
            if (isNewText) current.reflowUntil = performance.now() + SETTLE_MS;
            show();
            // So that the report of a jump backwards is known for our own.
            current.seenOffset = Math.min(current.seenOffset, current.sentOffset);
        },
        [show],
    );

    return { scrollProps, onParagraphHeight, goTo };
};

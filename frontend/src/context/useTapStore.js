import { create } from "zustand";

/** For this long, a tap on the same spot is the second half of a double tap. */
export const DOUBLE_TAP_MS = 450;

/** How far from the first tap the second may land, in points. */
export const FINGER_REACH = 32;

/** The last tap that a control accepted, as `{x, y, at, stepper}`. */
export const useTapStore = create(() => ({ lastTap: null }));

/** Where and when a finger came down. A key, or TalkBack's click, has no place. */
const tapOf = ({ pageX, pageY, timestamp, timeStamp, detail } = {}) =>
    pageX === undefined || detail === 0 ? null : { x: pageX, y: pageY, at: timestamp ?? timeStamp };

const isEcho = (tap, last) =>
    tap.at - last.at < DOUBLE_TAP_MS &&
    Math.max(Math.abs(tap.x - last.x), Math.abs(tap.y - last.y)) < FINGER_REACH;

/**
 * Whether a press was meant. The second half of a double tap never is, whatever lies under the
 * finger by then, unless both halves are on one `stepper`. It goes by the touches' own times, so
 * it holds when the first tap keeps the app busy.
 */
export const acceptTap = (event, stepper) => {
    const tap = tapOf(event?.nativeEvent);
    if (!tap) return true;
    const { lastTap } = useTapStore.getState();
    if (lastTap && isEcho(tap, lastTap) && !(stepper && stepper === lastTap.stepper)) return false;
    useTapStore.setState({ lastTap: { ...tap, stepper } });
    return true;
};

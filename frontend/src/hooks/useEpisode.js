import debounce from "lodash.debounce";
import { useCallback, useSyncExternalStore } from "react";
import { selectEpisode, useLibraryStore } from "../context/useLibraryStore";
import { getRecord, useRecordsStore } from "../context/useRecordsStore";

const TYPING_PAUSE_MS = 300;
const LONGEST_LAG_MS = 2000;

const whole = (value) => value;

/** An episode's head, or what `pick` takes from it. It is undefined once the episode is deleted. */
export const useEpisode = (episodeId, pick = whole) =>
    useLibraryStore((state) => pick(selectEpisode(episodeId)(state)));

/**
 * A record group (background, outline, script, showNotes or recordings), null when there is none.
 * With `pick`, the component is drawn again only when what it picks changes. A keystroke is in the
 * store at once, but counts and lists follow it at the next pause, so that they never slow typing.
 */
export const useRecord = (episodeId, group, pick = whole) => {
    const subscribe = useCallback(
        (redraw) => {
            const redrawAtPause = debounce(redraw, TYPING_PAUSE_MS, { maxWait: LONGEST_LAG_MS });
            const unsubscribe = useRecordsStore.subscribe((state) =>
                state[episodeId]?.isKeystroke ? redrawAtPause() : redraw(),
            );
            return () => {
                unsubscribe();
                redrawAtPause.cancel();
            };
        },
        [episodeId],
    );
    return useSyncExternalStore(subscribe, () => pick(getRecord(episodeId, group)));
};

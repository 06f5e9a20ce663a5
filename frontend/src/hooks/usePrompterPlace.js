import debounce from "lodash.debounce";
import { useCallback, useEffect, useLayoutEffect, useMemo, useRef } from "react";
import { readBookmark, saveBookmark } from "../actions/bookmark";
import { placeOfBookmark, spokenLength, toBookmark } from "../rules/prompter";
import { usePrompterScroll } from "./usePrompterScroll";

const SAVE_AFTER_MS = 500;
const SAVE_EVERY_MS = 5000;

/**
 * Where the teleprompter stands in an episode's script. The place is stored, and stays in its
 * section when the text changes. A rehearsal does not use the script up: the next take begins where
 * the rehearsal did. Anything that would begin at the end begins at the top.
 *
 * @param {{mode: "still" | "rehearsing" | "recording" | "paused", onRehearsed: () => void}} options
 */
export const usePrompterPlace = (episodeId, paragraphs, { mode, onRehearsed, ...pace }) => {
    const { current: reading } = useRef({ paragraphs: null, place: 0, takeStart: 0 });
    const isRehearsing = mode === "rehearsing";
    const isMidTake = mode === "recording" || mode === "paused";

    const getBookmark = useCallback(() => toBookmark(reading.paragraphs, reading.place), [reading]);

    const save = useMemo(
        () =>
            debounce(() => saveBookmark(episodeId, getBookmark()), SAVE_AFTER_MS, {
                maxWait: SAVE_EVERY_MS,
            }),
        [episodeId, getBookmark],
    );
    useEffect(() => () => void save.flush(), [save]);

    const onMove = useCallback(
        (place) => {
            if (place === reading.place) return;
            const hasEnded = place >= reading.paragraphs.length;
            reading.place = place;
            if (!isRehearsing || hasEnded) reading.takeStart = place;
            if (isRehearsing && hasEnded) onRehearsed();
            save();
        },
        [reading, isRehearsing, onRehearsed, save],
    );

    const { goTo, ...scroll } = usePrompterScroll({
        ...pace,
        paragraphCount: paragraphs.length,
        count: useMemo(() => spokenLength(paragraphs), [paragraphs]),
        isMoving: isRehearsing || mode === "recording",
        onMove,
    });

    const jumpTo = useCallback(
        (place) => {
            Object.assign(reading, { place, takeStart: place });
            goTo(place);
            save();
        },
        [reading, goTo, save],
    );

    useLayoutEffect(() => {
        const before = reading.paragraphs;
        const carry = (place) =>
            placeOfBookmark(
                paragraphs,
                before ? toBookmark(before, place) : readBookmark(episodeId),
            );
        reading.paragraphs = paragraphs;
        reading.place = carry(reading.place);
        reading.takeStart = carry(reading.takeStart);
        goTo(reading.place, { isNewText: before !== null });
    }, [episodeId, paragraphs, reading, goTo]);

    useLayoutEffect(() => {
        const end = reading.paragraphs.length;
        if (isMidTake) jumpTo(reading.takeStart < end ? reading.takeStart : 0);
        else if (isRehearsing && reading.place >= end) jumpTo(0);
    }, [isMidTake, isRehearsing, reading, jumpTo]);

    return { ...scroll, jumpTo, getBookmark };
};

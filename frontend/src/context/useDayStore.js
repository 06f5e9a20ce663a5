import { create } from "zustand";

const today = () => new Date().toDateString();

/** The phone's date, for whatever says 今天 or counts by the month. */
export const useDayStore = create(() => ({ day: today() }));

export const noticeDay = () => useDayStore.setState({ day: today() });

/** Looks at every turn of the minute, since the clock or its zone can be changed. */
export const followDay = () => {
    let timer;
    const look = () => {
        noticeDay();
        timer = setTimeout(look, 60_000 - (Date.now() % 60_000));
    };
    look();
    return () => clearTimeout(timer);
};

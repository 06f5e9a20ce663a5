import { minutesToRead } from "@youliao/contract";

/** How long a count of spoken units takes to read aloud, as 1 分 15 秒. */
export const formatReadingTime = (count, strings) => {
    const seconds = count ? Math.max(1, Math.round(minutesToRead(count) * 60)) : 0;
    return strings.duration(Math.floor(seconds / 60), seconds % 60);
};

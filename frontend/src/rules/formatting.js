const twoDigits = (number) => String(number).padStart(2, "0");

/** A duration as 04:07, or 1:04:07 from an hour on. */
export const formatClock = (milliseconds) => {
    const seconds = Math.max(0, Math.floor(milliseconds / 1000));
    const hours = Math.floor(seconds / 3600);
    const rest = `${twoDigits(Math.floor(seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;
    return hours ? `${hours}:${rest}` : rest;
};

/** A moment in local time, as 今天 21:05, 昨天 21:05, 3/14 21:05 or 2025/3/14. */
export const formatMoment = (iso, strings, now = new Date()) => {
    const date = new Date(iso);
    const time = `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
    const isDaysAgo = (days) =>
        date.toDateString() ===
        new Date(now.getFullYear(), now.getMonth(), now.getDate() - days).toDateString();
    if (isDaysAgo(0)) return `${strings.common.today} ${time}`;
    if (isDaysAgo(1)) return `${strings.common.yesterday} ${time}`;
    const day = `${date.getMonth() + 1}/${date.getDate()}`;
    return date.getFullYear() === now.getFullYear()
        ? `${day} ${time}`
        : `${date.getFullYear()}/${day}`;
};

/** A whole number with thousands separators. */
export const formatCount = (count) => String(count).replace(/\B(?=(\d{3})+$)/g, ",");

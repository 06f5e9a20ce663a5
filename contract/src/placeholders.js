const PLACEHOLDER = /(〔[^〔〕]*〕)/;

/**
 * Cuts text into runs that join back to it, marking the 〔…〕 gaps that the host has to fill.
 *
 * @returns {{text: string, start: number, isPlaceholder: boolean}[]}
 */
export const splitPlaceholders = (text) => {
    const runs = [];
    let start = 0;
    text.split(PLACEHOLDER).forEach((run, index) => {
        if (run) runs.push({ text: run, start, isPlaceholder: index % 2 === 1 });
        start += run.length;
    });
    return runs;
};

export const findPlaceholders = (text) =>
    splitPlaceholders(text).filter((run) => run.isPlaceholder);

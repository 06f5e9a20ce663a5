/** Lengths are in characters as typed (see `countTyped`); the rest are item counts. */
export const LIMITS = {
    title: 80,
    field: 2000,
    mustCoverItems: 10,
    mustCoverItem: 200,
    notes: 20000,
    noteItems: 20,
    answers: 20000,
    answerItems: 100,
    answer: 2000,
    fixedLine: 1000,
    instruction: 500,
    questions: 4,
    minSections: 3,
    maxSections: 8,
    outlineLine: 300,
    heading: 80,
    points: 20,
    point: 400,
    script: 30000,
    scriptSections: 20,
    hostText: 40000,
    passages: 40,
    passageText: 400,
    showNotes: 4000,
};

export const MODES = ["depth", "breadth"];
export const TARGET_MINUTES = [5, 10, 15, 20, 30];
export const DEFAULT_MINUTES = 10;

/** The pace of Taiwan Mandarin read aloud, in `countSpoken` units. */
export const CHARS_PER_MINUTE = 240;

export const PASS_SCORE = 6;

/** How long a call may go without progress. A reply that is still arriving is never cut. */
export const CALL_TIMEOUT_MS = 90_000;

/** Holds a request that has every field at its limit, in the characters that take most bytes. */
export const BODY_LIMIT_BYTES = 2 * 1024 * 1024;

export const NDJSON = "application/x-ndjson";

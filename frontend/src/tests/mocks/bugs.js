/** What the app has reported as its own mistakes. A test fails unless it takes them out. */
export const bugs = [];

export const reportBug = (error) => void bugs.push(error);

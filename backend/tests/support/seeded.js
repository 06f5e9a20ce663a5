export const seeded = { seed: 20270106, numRuns: 300 };

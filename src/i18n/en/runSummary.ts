export const runSummary = {};

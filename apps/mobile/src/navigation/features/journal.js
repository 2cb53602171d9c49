export const journalFeature = { screens: [] };

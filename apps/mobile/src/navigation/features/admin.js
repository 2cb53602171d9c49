export const adminFeature = { screens: [] };

export const profileFeature = { screens: [] };

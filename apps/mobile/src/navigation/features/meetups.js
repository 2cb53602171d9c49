export const meetupsFeature = { screens: [] };

export const habitsFeature = { screens: [] };

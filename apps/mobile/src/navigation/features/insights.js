export const insightsFeature = { screens: [] };

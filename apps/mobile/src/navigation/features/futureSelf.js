export const futureSelfFeature = { screens: [] };

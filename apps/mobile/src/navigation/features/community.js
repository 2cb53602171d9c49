export const communityFeature = { screens: [] };

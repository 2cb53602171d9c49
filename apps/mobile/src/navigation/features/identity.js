export const identityFeature = { screens: [] };

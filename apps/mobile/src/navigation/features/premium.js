export const premiumFeature = { screens: [] };

export const partnerMapFeature = { screens: [] };

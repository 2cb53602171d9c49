export const deepWorkFeature = { screens: [] };

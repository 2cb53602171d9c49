export const libraryFeature = { screens: [] };

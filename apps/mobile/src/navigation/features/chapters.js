export const chaptersFeature = { screens: [] };

export const spacing = { xs: 4, sm: 8, md: 12, base: 16, lg: 20, xl: 24, xxl: 32 };

export const radii = { control: 14, card: 18, hero: 28, pill: 999 };

export const sizes = { touchTarget: 44, button: 52, tabBar: 58 };

export const durationsMs = { fast: 120, medium: 220, slow: 320 };

export function roundCorners(borderRadius) {
  return { borderRadius, borderCurve: 'continuous' };
}

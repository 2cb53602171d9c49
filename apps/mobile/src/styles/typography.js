import { Fraunces_400Regular } from '@expo-google-fonts/fraunces/400Regular';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';

export const fontAssets = {
  Fraunces_400Regular,
  Fraunces_600SemiBold,
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
};

export const fonts = {
  serif: 'Fraunces_400Regular',
  serifStrong: 'Fraunces_600SemiBold',
  sans: 'Inter_400Regular',
  sansMedium: 'Inter_500Medium',
  sansStrong: 'Inter_600SemiBold',
};

export const MAX_FONT_SCALE = 2;

/** For text inside a fixed-size shape, such as an avatar or a chart label. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

export const textStyles = {
  display: { fontFamily: fonts.serifStrong, fontSize: 34, lineHeight: 40 },
  title: { fontFamily: fonts.serifStrong, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fonts.serifStrong, fontSize: 22, lineHeight: 28 },
  prose: { fontFamily: fonts.serif, fontSize: 18, lineHeight: 27 },
  section: { fontFamily: fonts.sansStrong, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.sans, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: fonts.sansMedium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.sansStrong, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.sans, fontSize: 14, lineHeight: 20 },
  smallMedium: { fontFamily: fonts.sansMedium, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: fonts.sansStrong, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.sansMedium, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.sansStrong, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.sansStrong,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
};

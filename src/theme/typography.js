import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { Barlow_800ExtraBold_Italic } from '@expo-google-fonts/barlow/800ExtraBold_Italic';

export const FONT_ASSETS = {
  Barlow_400Regular,
  Barlow_600SemiBold,
  Barlow_700Bold,
  Barlow_800ExtraBold_Italic,
};

export const fonts = {
  regular: 'Barlow_400Regular',
  semibold: 'Barlow_600SemiBold',
  bold: 'Barlow_700Bold',
  brand: 'Barlow_800ExtraBold_Italic',
};

// Each weight is its own family. Asking Android for a weight as well would lose the font.
const face = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize,
  lineHeight,
  fontWeight: '400',
  letterSpacing: 0,
});

const figures = (fontSize, lineHeight) => ({
  ...face(fonts.bold, fontSize, lineHeight),
  fontVariant: ['tabular-nums'],
});

export const typeScale = {
  default: { fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0 },
  displayLarge: figures(148, 160),
  displayMedium: figures(48, 56),
  displaySmall: figures(28, 34),
  headlineLarge: face(fonts.bold, 40, 48),
  headlineMedium: face(fonts.bold, 30, 36),
  headlineSmall: face(fonts.bold, 24, 30),
  titleLarge: face(fonts.bold, 20, 26),
  titleMedium: face(fonts.semibold, 17, 22),
  titleSmall: face(fonts.semibold, 15, 20),
  bodyLarge: face(fonts.regular, 17, 24),
  bodyMedium: face(fonts.regular, 15, 20),
  bodySmall: face(fonts.regular, 13, 18),
  labelLarge: face(fonts.semibold, 16, 20),
  labelMedium: face(fonts.semibold, 14, 18),
  labelSmall: face(fonts.semibold, 12, 16),
};

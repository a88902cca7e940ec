import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { colors } from './colors';
import { typeScale } from './typography';

function themeFrom(base, palette) {
  const { surface } = palette;
  return {
    ...base,
    fonts: configureFonts({ config: typeScale }),
    colors: {
      ...base.colors,
      ...palette,
      backdrop: colors.scrim,
      inverseSurface: colors.steel,
      inverseOnSurface: colors.white,
      inversePrimary: colors.ball,
      elevation: { ...base.colors.elevation, level1: surface, level2: surface, level3: surface },
    },
  };
}

export const lightTheme = themeFrom(MD3LightTheme, {
  primary: colors.charcoal,
  onPrimary: colors.white,
  secondaryContainer: colors.mist,
  onSecondaryContainer: colors.charcoal,
  background: colors.ground,
  surface: colors.white,
  onSurface: colors.charcoal,
  surfaceVariant: colors.mist,
  onSurfaceVariant: colors.grey,
  outline: colors.grey,
  outlineVariant: colors.line,
  error: colors.error,
  errorContainer: colors.errorPale,
});

/** For the screens that are read from across the room: sessions, workouts and replays. */
export const charcoalTheme = themeFrom(MD3DarkTheme, {
  primary: colors.ball,
  onPrimary: colors.charcoal,
  secondaryContainer: colors.slate,
  onSecondaryContainer: colors.white,
  background: colors.charcoal,
  surface: colors.slate,
  onSurface: colors.white,
  surfaceVariant: colors.slate,
  onSurfaceVariant: colors.silver,
  outline: colors.silver,
  outlineVariant: colors.steel,
  error: colors.errorOnCharcoal,
  errorContainer: colors.slate,
});

import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { applyOpacity, getColors, type Colors } from './colors';
import { FONT_FAMILIES } from './typography';

export type AccentName = keyof Colors;

export interface Palette extends Colors {
  accent: string;
  /** The background of a tinted button. */
  accentTint: string;
  /** The unfilled part of a progress bar or ring. */
  accentTrack: string;
  /** A chart bar that is not the highlighted one. */
  accentMuted: string;
}
export type ColorName = keyof Palette;

export interface Theme extends MD3Theme {
  palette: Palette;
}

const PAPER_FONTS = configureFonts({
  config: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal', letterSpacing: 0 },
});

export function createTheme(isDark: boolean, accentName: AccentName): Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const colors = getColors(isDark);
  const accent = colors[accentName];
  const accentTint = applyOpacity(accent, isDark ? 0.16 : 0.1);
  const { surface } = colors;

  return {
    ...baseTheme,
    fonts: PAPER_FONTS,
    palette: {
      ...colors,
      accent,
      accentTint,
      accentTrack: applyOpacity(accent, 0.16),
      accentMuted: applyOpacity(accent, 0.5),
    },
    colors: {
      ...baseTheme.colors,
      primary: accent,
      onPrimary: colors.onAccent,
      primaryContainer: accentTint,
      onPrimaryContainer: accent,
      secondary: accent,
      secondaryContainer: accentTint,
      onSecondaryContainer: accent,
      tertiary: accent,
      tertiaryContainer: accentTint,
      onTertiaryContainer: accent,
      background: colors.background,
      onBackground: colors.text,
      surface,
      onSurface: colors.text,
      surfaceVariant: colors.divider,
      onSurfaceVariant: colors.textSecondary,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: getColors(!isDark)[accentName],
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: colors.error,
      backdrop: applyOpacity('#000000', 0.5),
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

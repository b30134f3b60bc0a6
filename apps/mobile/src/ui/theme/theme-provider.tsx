import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider, ThemeProvider as PaperThemeProvider, useTheme } from 'react-native-paper';
import { createTheme, type AccentName, type Palette, type Theme } from './create-theme';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const isDark = useColorScheme() === 'dark';
  const theme = useMemo(() => createTheme(isDark, 'text'), [isDark]);
  return <PaperProvider theme={theme}>{children}</PaperProvider>;
}

/** Sets the accent of every component below it, Paper's included. */
export function AccentProvider({
  accent,
  children,
}: PropsWithChildren<{ accent: AccentName }>): ReactNode {
  // PaperProvider sets `animation` from the system's reduced-motion setting.
  const { dark, animation } = useTheme();
  const theme = useMemo(
    () => ({ ...createTheme(dark, accent), animation }),
    [dark, accent, animation],
  );
  return <PaperThemeProvider theme={theme}>{children}</PaperThemeProvider>;
}

export function usePalette(): Palette {
  return useTheme<Theme>().palette;
}

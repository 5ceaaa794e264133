import { createContext, use } from 'react';
import { StyleSheet, useColorScheme, type ViewStyle } from 'react-native';

import { useSetting } from '@/state/settingsStore';

import { darkColors, INK, lightColors, type Colors } from './colors';
import { controlSizes } from './tokens';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** The minimum size of a control. It grows with the larger-controls setting. */
  touchTarget: number;
  buttonHeight: number;
  /** An unblurred offset shadow. Dark mode has none. */
  getShadowStyle: (offset: number) => ViewStyle;
}

function createTheme(isDark: boolean, size: keyof typeof controlSizes): Theme {
  return {
    isDark,
    colors: isDark ? darkColors : lightColors,
    ...controlSizes[size],
    getShadowStyle: (offset) => (isDark ? {} : { boxShadow: `${offset}px ${offset}px 0px ${INK}` }),
  };
}

const THEMES = {
  light: { regular: createTheme(false, 'regular'), large: createTheme(false, 'large') },
  dark: { regular: createTheme(true, 'regular'), large: createTheme(true, 'large') },
};

/** The theme that the settings and the system ask for. The root passes it to `ThemeContext`. */
export function useSelectedTheme(): Theme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeSetting = useSetting('theme');
  const size = useSetting('largeControlsOn') ? 'large' : 'regular';
  return THEMES[themeSetting === 'system' ? systemScheme : themeSetting][size];
}

// Every text and control reads the theme, and a context costs them less than three subscriptions.
export const ThemeContext = createContext(THEMES.light.regular);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for styles that depend on the theme. They are built once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}

import { createContext, useContext } from 'react';
import { darkColors, heroSurfaceColors, lightColors, type Colors } from './colors';
import { getScript, type Script } from './typography';

export type Theme = {
  scheme: 'light' | 'dark';
  colors: Colors;
  script: Script;
};

export function createTheme(scheme: Theme['scheme'], language: string): Theme {
  return {
    scheme,
    colors: scheme === 'dark' ? darkColors : lightColors,
    script: getScript(language),
  };
}

/** Returns the theme for content on a hero surface: dark roles over the outer theme's gradient. */
export function createHeroTheme(theme: Theme): Theme {
  const { heroStart, heroEnd } = theme.colors;
  return { ...theme, colors: { ...darkColors, ...heroSurfaceColors, heroStart, heroEnd } };
}

export const ThemeContext = createContext<Theme>(createTheme('light', 'en'));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

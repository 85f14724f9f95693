import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Palette } from './palette';

interface Theme extends Palette {
  scheme: keyof typeof palettes;
  reducedMotion: boolean;
}

export const ThemeContext = createContext<Theme>({ ...palettes.light, scheme: 'light', reducedMotion: true });

export const useTheme = () => useContext(ThemeContext);

/** `StyleSheet.create` for styles with colours. Returns the hook that gives the present scheme's sheet. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
) {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles(): Styles {
    return sheets[useTheme().scheme];
  };
}

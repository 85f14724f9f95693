import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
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

/** A sheet with a style for each of a scale's values. A browser draws a sheet's styles far faster than ones made in place. */
export const styleForEach = <Name extends string, Value>(
  scale: Record<Name, Value>,
  styleOf: (value: Value) => TextStyle,
) =>
  Object.fromEntries(Object.entries<Value>(scale).map(([name, value]) => [name, styleOf(value)])) as Record<
    Name,
    object
  >;

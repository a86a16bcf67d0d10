import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { SCHEMES, type Colors } from './tokens';

type Scheme = keyof typeof SCHEMES;

export const SchemeContext = createContext<Scheme>('light');

export const useSystemScheme = (): Scheme => (useColorScheme() === 'dark' ? 'dark' : 'light');

export const useColors = (): Colors => SCHEMES[use(SchemeContext)];

/** Builds a style sheet once for light and once for dark, and returns the hook that picks one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(SCHEMES.light)),
    dark: StyleSheet.create(build(SCHEMES.dark)),
  };
  return function useStyles() {
    return sheets[use(SchemeContext)];
  };
}

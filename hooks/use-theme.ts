import { StyleSheet, useColorScheme } from 'react-native';
import { DARK, LIGHT, type Palette } from '@/constants/colors';

export function useColors(): Palette {
  return useColorScheme() === 'dark' ? DARK : LIGHT;
}

/** Builds a style sheet once for each palette, and returns the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
): () => Styles {
  const light = StyleSheet.create(build(LIGHT));
  const dark = StyleSheet.create(build(DARK));
  return function useStyles() {
    return useColors() === DARK ? dark : light;
  };
}

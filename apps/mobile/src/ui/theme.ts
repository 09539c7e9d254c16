import { useSyncExternalStore } from 'react';
import {
  Appearance,
  useWindowDimensions,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

import { palettes, projectColorIn, WIDE_WINDOW, type Colors, type Scheme } from './tokens';

const currentScheme = (): Scheme => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

function watchScheme(onChange: () => void) {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

/** The web's `useColorScheme` subscribes anew on every render, and so can miss a change. */
export const useScheme = () => useSyncExternalStore(watchScheme, currentScheme);

export const useColors = (): Colors => palettes[useScheme()];

export const useProjectColor = (index: number | null) => projectColorIn(useScheme(), index);

export const useIsWide = () => useWindowDimensions().width >= WIDE_WINDOW;

/** Builds the styles once for each scheme, and returns the hook that picks between them. */
export function makeStyles<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const styles = { light: build(palettes.light), dark: build(palettes.dark) };

  return function useStyles() {
    return styles[useScheme()];
  };
}

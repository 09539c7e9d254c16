import { useWindowDimensions, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

import { palettes, projectColorIn, WIDE_WINDOW, type Colors } from './tokens';
import { useScheme } from './use-scheme';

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

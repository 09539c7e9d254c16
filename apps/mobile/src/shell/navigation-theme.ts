import { DarkTheme, DefaultTheme, type Theme } from 'expo-router';

import { useColors } from '../ui/theme';
import { useScheme } from '../ui/use-scheme';
import { stackHeader } from './stack-header';

export function useNavigationTheme(): Theme {
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { accent, background, text, divider } = useColors();

  return {
    ...base,
    colors: {
      ...base.colors,
      primary: accent,
      background,
      card: background,
      text,
      border: divider,
    },
  };
}

export function useStackOptions() {
  const colors = useColors();

  return {
    header: stackHeader,
    headerShadowVisible: false,
    headerTransparent: false,
    headerStyle: { backgroundColor: colors.background },
    headerTintColor: colors.text,
    headerBackButtonDisplayMode: 'minimal',
  } as const;
}

import { useColorScheme } from 'react-native';

import type { Scheme } from './tokens';

export function useScheme(): Scheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

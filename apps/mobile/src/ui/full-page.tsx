import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from './theme';

/** For the few pages that stand outside the navigators. */
export function FullPage({ children }: { children?: ReactNode }) {
  return <View style={{ flex: 1, backgroundColor: useColors().background }}>{children}</View>;
}

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './text';
import { space } from './tokens';

/** A remark under a panel, in line with the heading above it. */
export function Footnote({ children }: { children: ReactNode }) {
  return (
    <Text variant="meta" color="textMuted" style={styles.inset}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.xs } });

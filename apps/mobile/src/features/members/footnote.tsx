import { StyleSheet } from 'react-native';

import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';

/** A remark under a panel, in line with the heading above it. */
export function Footnote({ children }: { children: string }) {
  return (
    <Text variant="meta" color="textMuted" style={styles.inset}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.xs } });

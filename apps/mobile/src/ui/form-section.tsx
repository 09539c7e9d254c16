import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { VStack } from './layout';
import { Divider } from './panel';
import { Text } from './text';
import { space } from './tokens';

/** A titled group of fields in a long form. */
export function FormSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <VStack gap="gutter" style={styles.section}>
      <Divider />
      <Text role="heading" aria-level={2} variant="headline">
        {title}
      </Text>
      {children}
    </VStack>
  );
}

const styles = StyleSheet.create({ section: { marginTop: space.sm } });

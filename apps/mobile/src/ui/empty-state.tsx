import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from './button';
import { Icon, type Glyph } from './icon';
import { VStack } from './layout';
import { Text } from './text';
import { space } from './tokens';

/** Says what to do next. Leave out the action where the screen's footer already has it. */
export function EmptyState({
  title,
  message,
  icon,
  picture,
  action,
}: {
  title: string;
  message: string;
  icon?: Glyph;
  picture?: ReactNode;
  action?: { label: string; onPress: () => unknown };
}) {
  return (
    <VStack centered gap="md" style={styles.area}>
      {picture}
      {icon && <Icon glyph={icon} color="textMuted" size={40} />}
      <Text role="heading" aria-level={2} variant="title" centered>
        {title}
      </Text>
      <Text color="textSecondary" centered style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="soft" small {...action} />}
    </VStack>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: space.xxl,
    paddingHorizontal: space.gutter,
  },
  message: { maxWidth: 320, lineHeight: 24 },
});

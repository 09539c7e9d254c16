import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { HStack } from './layout';
import { Panel } from './panel';
import { Text } from './text';
import { makeStyles } from './theme';
import { space } from './tokens';
import { Touchable } from './touchable';

/** `GridField`s in two columns, with lines between them. */
export function FieldGrid({ children }: { children: ReactNode }) {
  const styles = useStyles();

  return (
    <Panel style={styles.grid}>
      {Children.toArray(children).map((child, index) => (
        <View
          key={index}
          style={[styles.cell, index % 2 === 1 && styles.right, index > 1 && styles.lower]}
        >
          {child}
        </View>
      ))}
    </Panel>
  );
}

/** Shows `text`, or its children in place of that. A screen reader hears `text` if there is one. */
export function GridField({
  label,
  text,
  onPress,
  children,
}: {
  label: string;
  text?: string;
  onPress: () => unknown;
  children?: ReactNode;
}) {
  const styles = useStyles();

  return (
    <Touchable aria-label={text && `${label}: ${text}`} onPress={onPress} style={styles.field}>
      <Text variant="meta" color="textMuted">
        {label}
      </Text>
      <HStack gap="xs" wrap>
        {children ?? (
          <Text variant="callout" weight="medium" numberOfLines={2}>
            {text}
          </Text>
        )}
      </HStack>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '50%', flexGrow: 1, borderColor: colors.divider },
  right: { borderLeftWidth: 1 },
  lower: { borderTopWidth: 1 },
  field: { flexGrow: 1, gap: 6, paddingHorizontal: space.gutter, paddingVertical: space.md },
}));

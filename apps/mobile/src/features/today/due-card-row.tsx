import type { DueCard } from '@focus/client';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Checkbox } from '../../ui/checkbox';
import { HStack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { FocusButton } from '../timer/focus-button';
import { DueCardStatus } from './due-card-status';
import { useDueCardActions } from './use-due-card-actions';

export function DueCardRow({ card }: { card: DueCard }) {
  const { complete } = useDueCardActions();

  return (
    <HStack gap="xs" style={styles.row}>
      <Checkbox label={`Complete ${card.title}`} checked={false} onChange={() => complete(card)} />
      <Touchable onPress={() => router.push(`/card/${card.id}`)} style={styles.text}>
        <Text weight="medium" numberOfLines={2}>
          {card.title}
        </Text>
        <DueCardStatus card={card} />
      </Touchable>
      <FocusButton card={card} />
    </HStack>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: space.xs, paddingRight: space.sm },
  text: { flex: 1, gap: space.xs, paddingVertical: space.md },
});

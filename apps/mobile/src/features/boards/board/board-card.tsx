import { cardFace } from '@focus/client';
import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { useQuery } from '../../../data/use-query';
import { Text } from '../../../ui/text';
import { makeStyles } from '../../../ui/theme';
import { radius, space, TOUCH_TARGET } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { FocusButton } from '../../timer/focus-button';
import { useCardTiming } from '../../timer/use-card-timing';
import { useBoardContext } from './board-context';
import { CardPlan, CardProgress, CardTags } from './card-facts';

const MOVE_ACTION = [{ name: 'move', label: 'Move to…' }];

/** A card reads its own face, so that a change to it redraws no other. */
export const BoardCard = memo(function BoardCard({
  cardId,
  isDone,
  isLifted,
}: {
  cardId: string;
  isDone?: boolean;
  isLifted?: boolean;
}) {
  const styles = useStyles();
  const { chooseDestination } = useBoardContext();
  const card = useQuery(cardFace(cardId));
  const timing = useCardTiming(cardId);
  if (!card) return <View style={[styles.card, styles.unread]} />;

  return (
    <View style={[styles.card, timing.isMine && styles.timed, isLifted && styles.lifted]}>
      <Touchable
        accessibilityActions={MOVE_ACTION}
        onAccessibilityAction={() => chooseDestination(cardId)}
        onPress={() => router.push(`/card/${cardId}`)}
        style={styles.face}
      >
        <View style={styles.besideButton}>
          <Text weight="semibold" color={isDone ? 'textSecondary' : 'text'}>
            {card.title}
          </Text>
          <CardPlan card={card} isDone={isDone} />
        </View>
        <CardTags tags={card.tags} />
        <CardProgress card={card} timingCount={timing.count} />
      </Touchable>
      <View style={styles.button}>
        <FocusButton card={card} />
      </View>
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  card: {
    marginHorizontal: space.sm,
    marginBottom: space.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  unread: { height: 80 },
  timed: { borderColor: colors.accent },
  lifted: { boxShadow: `0 12px 24px -8px ${colors.scrim}`, transform: [{ rotate: '1.5deg' }] },
  face: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: 10 },
  besideButton: {
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 32,
    paddingRight: TOUCH_TARGET - space.xs,
  },
  button: { position: 'absolute', top: space.xs, right: space.xs },
}));

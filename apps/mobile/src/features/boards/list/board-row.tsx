import { boardProgress, type ListedBoard } from '@focus/client';
import { counted } from '@focus/domain';
import { router } from 'expo-router';
import { View } from 'react-native';

import { useQuery } from '../../../data/use-query';
import { initialsOf } from '../../../ui/avatar';
import { HStack, VStack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { makeStyles, useProjectColor } from '../../../ui/theme';
import { radius, space } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { ROLE_LABELS } from '../../members/roles';

export function BoardRow({ board }: { board: ListedBoard }) {
  const styles = useStyles();
  const backgroundColor = useProjectColor(board.color);
  const members = counted(board.memberCount, 'member');

  return (
    <Touchable onPress={() => router.push(`/board/${board.id}`)} style={styles.row}>
      <View aria-hidden style={[styles.tile, { backgroundColor }]}>
        <Text variant="callout" weight="semibold" color="onAccent" allowFontScaling={false}>
          {initialsOf(board.name)}
        </Text>
      </View>
      <VStack grow gap="xs">
        <HStack spread gap="sm">
          <Text weight="semibold" numberOfLines={2} style={styles.name}>
            {board.name}
          </Text>
          <Text variant="meta" weight="medium" color="textSecondary">
            {ROLE_LABELS[board.role]}
          </Text>
        </HStack>
        <Text variant="meta" color="textMuted" numberOfLines={2}>
          {board.hasTerms ? `${board.clientName ?? 'No client'} · ${members}` : members}
        </Text>
        <Progress boardId={board.id} backgroundColor={backgroundColor} />
      </VStack>
    </Touchable>
  );
}

function Progress({ boardId, backgroundColor }: { boardId: string; backgroundColor: string }) {
  const styles = useStyles();
  const progress = useQuery(boardProgress(boardId));
  const { cardCount = 0, doneCount = 0 } = progress ?? {};

  return (
    <HStack gap="md">
      <View style={styles.track}>
        <View style={[styles.done, { flexGrow: doneCount, backgroundColor }]} />
        <View style={{ flexGrow: cardCount - doneCount }} />
      </View>
      <Text variant="meta" color="textMuted" tabular style={styles.count}>
        {progress && (cardCount === 0 ? 'No cards yet' : `${doneCount} of ${cardCount} done`)}
      </Text>
    </HStack>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  name: { flex: 1, minWidth: 0 },
  track: {
    flex: 1,
    flexDirection: 'row',
    height: 4,
    borderRadius: radius.round,
    backgroundColor: colors.fill,
  },
  done: { borderRadius: radius.round },
  count: { minWidth: 84, minHeight: 16, textAlign: 'right' },
}));

import {
  boardById,
  boardColumns,
  cardById,
  restoreCard,
  trashCard,
  undoTrashCard,
} from '@focus/client';
import { shownColumnOf, type Card } from '@focus/domain';
import { router, useLocalSearchParams } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { useAction } from '../../../data/use-action';
import { useQuery } from '../../../data/use-query';
import { Banner } from '../../../ui/banner';
import { IconButton } from '../../../ui/button';
import { goBack } from '../../../ui/go-back';
import { Icon } from '../../../ui/icon';
import { HStack } from '../../../ui/layout';
import { MenuSheet } from '../../../ui/menu-sheet';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { makeStyles } from '../../../ui/theme';
import { showUndoToast } from '../../../ui/toasts';
import { radius, space, TOUCH_TARGET } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { CardTime } from '../../time/card-time';
import { CardFocusActions } from '../../timer/card-focus-actions';
import { useBoardOnScreen } from '../../timer/use-board-on-screen';
import { useCardMoves } from '../move/use-card-moves';
import { Gone } from '../with-board';
import { CardFields } from './card-fields';
import { CardText } from './card-text';
import { SubtaskList } from './subtask-list';

export function CardScreen() {
  const { cardId } = useLocalSearchParams<{ cardId: string }>();
  const card = useQuery(cardById(cardId));

  if (card === null) return <Gone thing="card" />;
  return card ? <OpenCard key={cardId} card={card} /> : <Screen title="" />;
}

function OpenCard({ card }: { card: Card }) {
  const board = useQuery(boardById(card.boardId));
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { chooseDestination, sheet } = useCardMoves();
  useBoardOnScreen(card.boardId);

  const restore = useAction(restoreCard);
  const undoTrash = useAction(undoTrashCard);
  const trash = useAction(async (device) => {
    await trashCard(device, card.id);
    goBack();
    showUndoToast('Card moved to Trash', () => undoTrash(card.id));
  });

  if (board === null) return <Gone thing="card" />;
  const isTrashed = card.deletedAt !== null;
  const move = () => chooseDestination(card.id);
  const openBoard = () => router.dismissTo(`/board/${card.boardId}`, { withAnchor: true });

  return (
    <Screen
      title={board?.name ?? ''}
      footer={!isTrashed && <CardFocusActions card={card} />}
      headerActions={
        !isTrashed && (
          <>
            <ColumnButton card={card} onPress={move} />
            <IconButton label="Card menu" icon={Ellipsis} onPress={() => setIsMenuOpen(true)} />
          </>
        )
      }
    >
      {isTrashed && (
        <Banner
          icon={Trash}
          message="This card is in the Trash."
          action={{ label: 'Restore', onPress: () => restore(card.id) }}
        />
      )}
      <CardText card={card} />
      <CardFields card={card} />
      <SubtaskList cardId={card.id} />
      <CardTime cardId={card.id} />

      {sheet}
      {isMenuOpen && (
        <MenuSheet
          title={card.title}
          onClose={() => setIsMenuOpen(false)}
          items={[
            { label: 'Move to…', icon: ArrowRightLeft, onPress: move },
            { label: 'Open its board', icon: SquareKanban, onPress: openBoard },
            { label: 'Delete card', icon: Trash, destructive: true, onPress: trash },
          ]}
        />
      )}
    </Screen>
  );
}

function ColumnButton({ card, onPress }: { card: Card; onPress: () => void }) {
  const styles = useStyles();
  const column = shownColumnOf(card, useQuery(boardColumns(card.boardId)) ?? []);
  if (!column) return null;

  return (
    <Touchable aria-label={`In ${column.name}. Move to…`} onPress={onPress} style={styles.target}>
      <HStack gap="xs" style={styles.pill}>
        <Text variant="meta" weight="semibold" numberOfLines={1}>
          {column.name}
        </Text>
        <Icon glyph={ChevronDown} size={14} />
      </HStack>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pill: {
    maxWidth: 120,
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderRadius: radius.round,
    backgroundColor: colors.fill,
  },
}));

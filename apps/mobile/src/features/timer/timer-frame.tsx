import { timerCard, type TimerCard } from '@focus/client';
import { router, Stack } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useQuery } from '../../data/use-query';
import { IconButton } from '../../ui/button';
import { goBack } from '../../ui/go-back';
import { HStack, VStack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { ProjectDot } from '../../ui/tag';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { SubtaskChecklist } from '../boards/subtask-checklist';
import { useBoardOnScreen } from './use-board-on-screen';

/** The timer's screen, before a start and after it. The card may be gone, and its task remains. */
export function TimerFrame({
  cardId,
  task,
  dial,
  footer,
  children,
}: {
  cardId: string;
  task: string;
  dial: ReactNode;
  footer: ReactNode;
  children?: ReactNode;
}) {
  const card = useQuery(timerCard(cardId));
  useBoardOnScreen(card?.boardId);

  return (
    <Screen
      title="Timer"
      footer={footer}
      headerActions={
        <IconButton
          label="Timer lengths"
          icon={SlidersHorizontal}
          onPress={() => router.push('/timer-lengths')}
        />
      }
    >
      <Stack.Screen
        options={{
          headerBackVisible: false,
          headerLeft: () => <IconButton label="Close timer" icon={ChevronDown} onPress={goBack} />,
          headerTitleAlign: 'center',
          headerTitle: card ? () => <BoardName card={card} /> : undefined,
        }}
      />
      {dial}
      <VStack gap="sm" style={styles.task}>
        <Text role="heading" variant="title" centered numberOfLines={3}>
          {card?.title ?? task}
        </Text>
        {children}
      </VStack>
      {card && <SubtaskChecklist cardId={cardId} />}
    </Screen>
  );
}

function BoardName({ card }: { card: TimerCard }) {
  return (
    <HStack gap="sm" style={styles.boardName}>
      <ProjectDot color={card.color} />
      <Text variant="callout" weight="medium" color="textSecondary" numberOfLines={1}>
        {card.boardName}
      </Text>
    </HStack>
  );
}

const styles = StyleSheet.create({
  task: { paddingTop: space.sm },
  boardName: { maxWidth: 200 },
});

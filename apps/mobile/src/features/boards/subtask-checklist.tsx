import { boardMembers, cardSubtasks, tickSubtask } from '@focus/client';
import { firstName, MINUTE_MS, type Subtask } from '@focus/domain';
import { StyleSheet } from 'react-native';

import { useUserId } from '../../data/app-context';
import { useAction } from '../../data/use-action';
import { useNow } from '../../data/use-now';
import { useQuery } from '../../data/use-query';
import { CheckMark } from '../../ui/checkbox';
import { RowGroup, Section } from '../../ui/panel';
import { Text } from '../../ui/text';
import { space, TOUCH_TARGET } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { subtaskProgress, timeAgo } from './wording';

/** A card's subtasks, to tick and nothing more. Shows nothing for a card that has none. */
export function SubtaskChecklist({ cardId }: { cardId: string }) {
  const subtasks = useQuery(cardSubtasks(cardId));
  const tick = useAction(tickSubtask);
  const userId = useUserId();
  if (!subtasks?.length) return null;

  return (
    <Section title="Subtasks" trailing={subtaskProgress(subtasks)}>
      <RowGroup>
        {subtasks.map((subtask) => {
          const isDone = subtask.doneAt !== null;
          return (
            <Touchable
              key={subtask.id}
              role="checkbox"
              aria-label={subtask.title}
              aria-checked={isDone}
              onPress={() => tick(subtask.id, !isDone)}
              style={styles.row}
            >
              <CheckMark checked={isDone} />
              <Text
                color={isDone ? 'textMuted' : 'text'}
                style={[styles.title, isDone && styles.done]}
              >
                {subtask.title}
              </Text>
              {isDone && subtask.doneBy !== userId && <TickedBy subtask={subtask} />}
            </Touchable>
          );
        })}
      </RowGroup>
    </Section>
  );
}

function TickedBy({ subtask: { boardId, doneBy, doneAt } }: { subtask: Subtask }) {
  const member = useQuery(boardMembers(boardId))?.find(({ userId }) => userId === doneBy);
  const now = useNow(MINUTE_MS);
  if (!member || !doneAt) return null;

  return (
    <Text variant="meta" color="textMuted" numberOfLines={1} style={styles.who}>
      {`${firstName(member.displayName)} · ${timeAgo(doneAt, now)}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
  title: { flex: 1 },
  done: { textDecorationLine: 'line-through' },
  who: { maxWidth: '40%' },
});

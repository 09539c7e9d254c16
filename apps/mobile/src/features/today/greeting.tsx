import { profile } from '@focus/client';
import { clockTimeOf, firstName, MINUTE_MS } from '@focus/domain';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../data/use-format';
import { useNow, useTimeZone, useToday } from '../../data/use-now';
import { useQuery } from '../../data/use-query';
import { VStack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';

export function Greeting({ cardCount }: { cardCount: number }) {
  const time = clockTimeOf(useNow(MINUTE_MS), useTimeZone());
  const name = firstName(useQuery(profile())?.displayName ?? '');
  const date = useFormat().day(useToday(), 'long');

  return (
    <VStack gap="xs" style={styles.greeting}>
      <Text variant="callout" weight="semibold" color="accent">
        {date}
      </Text>
      <Text color="textSecondary">
        Good {partOfDay(time)}, {name}. {workAhead(cardCount)}
      </Text>
    </VStack>
  );
}

function partOfDay(time: string): string {
  if (time < '12:00') return 'morning';
  return time < '18:00' ? 'afternoon' : 'evening';
}

function workAhead(cardCount: number): string {
  if (cardCount === 0) return 'Nothing is due.';
  return cardCount === 1 ? 'One card needs you.' : `${cardCount} cards need you.`;
}

const styles = StyleSheet.create({ greeting: { paddingHorizontal: space.xs } });

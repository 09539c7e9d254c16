import { dailyBrief, type DueCard } from '@focus/client';
import { formatDuration } from '@focus/domain';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Sun from 'lucide-react-native/icons/sun';
import { StyleSheet, View } from 'react-native';

import { useTimeZone, useToday } from '../../data/use-now';
import { useQuery } from '../../data/use-query';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { List } from '../../ui/list';
import { PanelSlice, Section, SectionHeading } from '../../ui/panel';
import { Screen } from '../../ui/screen';
import { space, type ColorName } from '../../ui/tokens';
import { DueCardRow } from './due-card-row';
import { Greeting } from './greeting';
import { YesterdayTime } from './yesterday-time';

export function TodayScreen() {
  const brief = useQuery(dailyBrief(useToday(), useTimeZone()), { keepPrevious: true });
  const rows = [
    ...rowsOf({ title: 'Overdue', color: 'danger', cards: brief?.overdue ?? [] }),
    ...rowsOf({ title: 'Due today', color: 'text', cards: brief?.dueToday ?? [] }),
  ];

  return (
    <Screen
      title="Today"
      largeTitle
      scroll={false}
      footer={
        <Button
          label="Play daily brief"
          icon={Play}
          iconFilled
          onPress={() => router.push('/brief')}
        />
      }
    >
      <List
        data={rows}
        keyExtractor={(row) => row.card.id}
        ListHeaderComponent={brief && <Greeting cardCount={rows.length} />}
        ListEmptyComponent={
          brief && (
            <EmptyState
              icon={Sun}
              title="A clear day"
              message="Give a card a due date, and it shows here on the day."
              action={{ label: 'Open boards', onPress: () => router.navigate('/') }}
            />
          )
        }
        ListFooterComponentStyle={styles.section}
        ListFooterComponent={
          brief && (
            <Section title="Yesterday’s time" trailing={formatDuration(brief.yesterday.totalSec)}>
              <YesterdayTime projects={brief.yesterday.projects} />
            </Section>
          )
        }
        renderItem={({ item: { card, group, isFirst, isLast } }) => (
          <>
            {isFirst && (
              <View style={styles.section}>
                <SectionHeading
                  title={group.title}
                  color={group.color}
                  trailing={String(group.cards.length)}
                />
              </View>
            )}
            <PanelSlice isFirst={isFirst} isLast={isLast}>
              <DueCardRow card={card} />
            </PanelSlice>
          </>
        )}
      />
    </Screen>
  );
}

function rowsOf(group: { title: string; color: ColorName; cards: DueCard[] }) {
  return group.cards.map((card, index) => ({
    card,
    group,
    isFirst: index === 0,
    isLast: index === group.cards.length - 1,
  }));
}

const styles = StyleSheet.create({
  section: { paddingTop: space.gutter, paddingBottom: space.sm },
});

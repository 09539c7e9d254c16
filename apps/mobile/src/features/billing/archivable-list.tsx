import type { Instant } from '@focus/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Footnote } from '../../ui/footnote';
import { VStack } from '../../ui/layout';
import { List } from '../../ui/list';
import { PanelSlice } from '../../ui/panel';
import { Segmented } from '../../ui/segmented';
import { TextField } from '../../ui/text-field';
import { space } from '../../ui/tokens';

const SEARCH_FROM_COUNT = 12;

const VIEWS = [
  { value: 'active', label: 'Active' },
  { value: 'archived', label: 'Archived' },
] as const;

/** Clients or projects. The archived ones get a view of their own, and a long list a search. */
export function ArchivableList<
  Item extends { id: string; name: string; archivedAt: Instant | null },
>({ items, renderRow }: { items: Item[]; renderRow: (item: Item) => ReactNode }) {
  const [view, setView] = useState<'active' | 'archived'>('active');
  const [search, setSearch] = useState('');

  const hasArchived = items.some((item) => item.archivedAt);
  if (view === 'archived' && !hasArchived) setView('active');

  const hasSearch = items.length >= SEARCH_FROM_COUNT;
  const wanted = search.trim().toLowerCase();
  const shown = items
    .filter((item) => (item.archivedAt ? 'archived' : 'active') === view)
    .filter((item) => item.name.toLowerCase().includes(wanted));

  return (
    <List
      data={shown}
      keyExtractor={(item) => item.id}
      ListHeaderComponent={
        <VStack gap="md" style={(hasArchived || hasSearch) && styles.controls}>
          {hasArchived && (
            <Segmented label="Show" options={VIEWS} value={view} onChange={setView} />
          )}
          {hasSearch && (
            <TextField label="Search" value={search} onChangeText={setSearch} autoCorrect={false} />
          )}
        </VStack>
      }
      ListEmptyComponent={
        <Footnote>
          {wanted ? 'Nothing matches. Try other words.' : 'All are archived. Add a new one below.'}
        </Footnote>
      }
      renderItem={({ item, index }) => (
        <PanelSlice isFirst={index === 0} isLast={index === shown.length - 1}>
          {renderRow(item)}
        </PanelSlice>
      )}
    />
  );
}

const styles = StyleSheet.create({ controls: { paddingBottom: space.gutter } });

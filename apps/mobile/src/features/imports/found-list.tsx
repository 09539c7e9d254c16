import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useAdapters } from '../../data/app-context';
import { PanelSlice, RowGroup, Section } from '../../ui/panel';
import { LinkRow, Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { space } from '../../ui/tokens';

const SHOWN_COUNT = 4;

/** The first few of a list that can be very long, and a sheet with all of it. */
export function FoundList<Item>({
  title,
  items,
  describe,
}: {
  title: string;
  items: Item[];
  describe: (item: Item) => { title: string; subtitle?: string; trailing?: string };
}) {
  const [isOpen, setIsOpen] = useState(false);
  const count = items.length.toLocaleString(useAdapters().locale.tag);
  if (items.length === 0) return null;

  return (
    <Section title={title} trailing={count}>
      <RowGroup>
        {items.slice(0, SHOWN_COUNT).map((item, index) => (
          <Row key={index} {...describe(item)} />
        ))}
        {items.length > SHOWN_COUNT && (
          <LinkRow title={`Show all ${count}`} color="accent" onPress={() => setIsOpen(true)} />
        )}
      </RowGroup>
      {isOpen && (
        <Sheet title={title} scroll={false} onClose={() => setIsOpen(false)}>
          <FlatList
            tabIndex={0}
            data={items}
            keyExtractor={(_item, index) => String(index)}
            contentContainerStyle={styles.list}
            renderItem={({ item, index }) => (
              <PanelSlice isFirst={index === 0} isLast={index === items.length - 1}>
                <Row {...describe(item)} />
              </PanelSlice>
            )}
          />
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.gutter, paddingBottom: space.gutter },
});

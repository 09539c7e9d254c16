import type { DraftView } from '@focus/client';
import { isFixedAmount, type DraftLine } from '@focus/domain';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import TagGlyph from 'lucide-react-native/icons/tag';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFormat, type Format } from '../../data/use-format';
import { Icon } from '../../ui/icon';
import { HStack, VStack } from '../../ui/layout';
import { List } from '../../ui/list';
import { PanelSlice, SectionHeading } from '../../ui/panel';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { ManualLineSheet } from './manual-line-sheet';
import { TimeLineSheet } from './time-line-sheet';

const GLYPHS = { time: Clock, item: Pencil, discount: TagGlyph };

/** A draft can have thousands of lines, so the rest of the screen scrolls as part of their list. */
export function DraftLines({
  view: { draft, priced },
  above,
  below,
}: {
  view: DraftView;
  above: ReactNode;
  below: ReactNode;
}) {
  const { lines, currency } = priced;
  const format = useFormat();
  const [open, setOpen] = useState<{ line?: DraftLine }>();
  const close = () => setOpen(undefined);

  return (
    <>
      <List
        data={lines}
        keyExtractor={({ source, rate }) => `${source} ${rate}`}
        ListHeaderComponent={
          <VStack gap="gutter" style={styles.header}>
            {above}
            <SectionHeading title="Lines" trailing={format.hours(priced.hours)} />
          </VStack>
        }
        renderItem={({ item: line, index }) => (
          <PanelSlice isFirst={index === 0} isLast={false}>
            <Touchable onPress={() => setOpen({ line })}>
              <LineRow line={line} currency={currency} />
            </Touchable>
          </PanelSlice>
        )}
        ListFooterComponent={
          <VStack gap="gutter">
            <PanelSlice isFirst={lines.length === 0} isLast>
              <Touchable onPress={() => setOpen({})}>
                <Row
                  title="Add line or discount"
                  color="accent"
                  leading={<Icon glyph={Plus} color="accent" />}
                />
              </Touchable>
            </PanelSlice>
            {below}
          </VStack>
        }
      />

      {open?.line?.kind === 'time' && (
        <TimeLineSheet draft={draft} line={open.line} onClose={close} />
      )}
      {open && open.line?.kind !== 'time' && (
        <ManualLineSheet
          draft={draft}
          lineId={open.line?.source}
          currency={currency}
          onClose={close}
        />
      )}
    </>
  );
}

function LineRow({ line, currency }: { line: DraftLine; currency: string }) {
  const format = useFormat();
  const color = line.isLeftOut ? 'textMuted' : 'text';

  return (
    <Row
      title={line.description}
      color={color}
      subtitle={
        <HStack gap="xs">
          <Icon glyph={line.isLeftOut ? EyeOff : GLYPHS[line.kind]} color="textMuted" size={13} />
          <Text variant="meta" color="textMuted">
            {explain(line, currency, format)}
          </Text>
        </HStack>
      }
      trailing={
        <Text weight="medium" color={color} tabular style={line.isLeftOut && styles.struck}>
          {format.money(line.amount, currency)}
        </Text>
      }
    />
  );
}

function explain(line: DraftLine, currency: string, format: Format): string {
  if (line.isLeftOut) return 'Left out, and stays unbilled';
  if (line.kind === 'discount') return line.detail || 'Discount';
  if (isFixedAmount(line)) return 'Manual line';

  const unit = line.kind === 'time' ? ' h' : '';
  return `${format.decimal(line.quantity)}${unit} × ${format.money(line.rate, currency)}`;
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.sm },
  struck: { textDecorationLine: 'line-through' },
});

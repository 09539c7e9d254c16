import type { DraftView } from '@focus/client';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../data/use-format';
import { useFieldStyles } from '../../ui/field';
import { Icon } from '../../ui/icon';
import { HStack, VStack } from '../../ui/layout';
import { Divider } from '../../ui/panel';
import { Text } from '../../ui/text';
import { space, TOUCH_TARGET } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { TAX_KIND_LABELS } from '../billing/tax-kinds';
import { TaxSheet } from './tax-sheet';

export function DraftTotals({ view: { draft, priced } }: { view: DraftView }) {
  const { taxKind, taxPct } = draft;
  const format = useFormat();
  const field = useFieldStyles();
  const [isEditingTax, setIsEditingTax] = useState(false);

  const money = (amount: string) => format.money(amount, priced.currency);
  const tax = taxKind === 'standard' ? `${format.decimal(taxPct)}%` : TAX_KIND_LABELS[taxKind];

  return (
    <VStack gap="sm" style={styles.totals}>
      <HStack spread gap="sm">
        <Text color="textSecondary">Subtotal</Text>
        <Text weight="medium" tabular>
          {money(priced.subtotal)}
        </Text>
      </HStack>

      <HStack gap="sm">
        <HStack grow gap="md">
          <Text color="textSecondary">Tax</Text>
          <Touchable
            aria-label={`Tax: ${tax}`}
            onPress={() => setIsEditingTax(true)}
            style={[field.box, styles.tax]}
          >
            <Text weight="medium">{tax}</Text>
            <Icon glyph={ChevronDown} color="textMuted" size={16} />
          </Touchable>
        </HStack>
        <Text weight="medium" tabular>
          {money(priced.tax)}
        </Text>
      </HStack>

      <Divider />
      <HStack spread wrap gap="sm">
        <Text variant="headline">Total</Text>
        <Text variant="title" tabular>
          {money(priced.total)}
        </Text>
      </HStack>

      {isEditingTax && <TaxSheet draft={draft} onClose={() => setIsEditingTax(false)} />}
    </VStack>
  );
}

const styles = StyleSheet.create({
  totals: { paddingHorizontal: space.gutter },
  tax: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
});

import type { outstandingTotals } from '@focus/domain';

import { useFormat } from '../../data/use-format';
import { RowGroup } from '../../ui/panel';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';

export function OutstandingTotals({ totals }: { totals: ReturnType<typeof outstandingTotals> }) {
  const format = useFormat();
  if (totals.length === 0) return null;

  return (
    <RowGroup>
      {totals.map(({ currency, amount, overdue }) => (
        <Row
          key={currency}
          title={totals.length > 1 ? `Outstanding in ${currency}` : 'Outstanding'}
          subtitle={
            overdue !== null && (
              <Text variant="meta" color="danger">
                {format.money(overdue, currency)} overdue
              </Text>
            )
          }
          trailing={
            <Text weight="semibold" tabular>
              {format.money(amount, currency)}
            </Text>
          }
        />
      ))}
    </RowGroup>
  );
}

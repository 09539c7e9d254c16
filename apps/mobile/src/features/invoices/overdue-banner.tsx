import { remindClient, type InvoiceView } from '@focus/client';
import { counted, dayOf, daysBetween } from '@focus/domain';

import { useBusyAction } from '../../data/use-action';
import { useTimeZone, useToday } from '../../data/use-now';
import { Banner } from '../../ui/banner';

/** Offers the reminder once a day, since a single tap sends it. */
export function OverdueBanner({ invoice }: { invoice: InvoiceView }) {
  const today = useToday();
  const timeZone = useTimeZone();
  const remind = useBusyAction(remindClient);

  const overdue = `${counted(daysBetween(invoice.dueDate, today), 'day')} overdue`;
  const wasRemindedToday = invoice.deliveries.some(
    ({ kind, state, changedAt }) =>
      kind === 'reminder' && state !== 'failed' && dayOf(changedAt, timeZone) === today,
  );

  if (wasRemindedToday) return <Banner tone="danger" message={`${overdue}, reminded today`} />;
  return (
    <Banner
      tone="danger"
      message={overdue}
      action={{ label: 'Send reminder', onPress: () => remind.run(invoice) }}
    />
  );
}

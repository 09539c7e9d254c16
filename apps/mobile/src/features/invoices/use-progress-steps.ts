import type { InvoiceView } from '@focus/client';
import { counted, type Day, dayOf, daysBetween, type Delivery, type Instant } from '@focus/domain';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useFormat, type Format } from '../../data/use-format';
import { useTimeZone, useToday } from '../../data/use-now';
import type { Glyph } from '../../ui/icon';
import type { Tone } from '../../ui/tokens';

export interface Step {
  key: string;
  glyph: Glyph;
  tone: Tone;
  title: string;
  detail: string;
  when?: string;
}

const DONE = { glyph: Check, tone: 'success' } as const;
const WAITING = { glyph: Clock, tone: 'neutral' } as const;
const WRONG = { glyph: TriangleAlert, tone: 'danger' } as const;
const CANCELLED = { glyph: Ban, tone: 'neutral' } as const;

const DELIVERY_LOOKS = { queued: WAITING, sent: DONE, failed: WRONG };
const DELIVERY_TITLES = {
  invoice: { queued: 'Email queued', sent: 'Emailed with PDF', failed: 'Email failed' },
  reminder: { queued: 'Reminder queued', sent: 'Reminder sent', failed: 'Reminder failed' },
};

/** What has become of the invoice so far, and what it waits for. */
export function useProgressSteps(invoice: InvoiceView): Step[] {
  const format = useFormat();
  const today = useToday();
  const timeZone = useTimeZone();

  function spell(instant: Instant) {
    const day = dayOf(instant, timeZone);
    return day === today ? format.time(instant) : format.dayNear(day, today);
  }

  return [
    { ...issueStep(invoice, format), when: spell(invoice.issuedAt) },
    ...invoice.deliveries.map((delivery) => ({
      ...deliveryStep(delivery),
      when: spell(delivery.changedAt),
    })),
    {
      ...lastStep(invoice, format, today),
      key: 'last',
      when: invoice.voidedAt ? spell(invoice.voidedAt) : undefined,
    },
  ];
}

function issueStep({ number, hours, taskCount }: InvoiceView, format: Format): Step {
  const step = { ...DONE, key: 'issue' };
  if (taskCount === 0) return { ...step, title: 'Issued', detail: `As ${number}` };

  const detail = `${format.hours(hours)} across ${counted(taskCount, 'task')}`;
  return { ...step, title: 'Time marked as billed', detail };
}

function deliveryStep({ id, kind, state, recipient, ccEmails, reason }: Delivery): Step {
  const willRetry = state === 'queued' && reason !== null;
  const lines = [
    [recipient, ...ccEmails].join(', '),
    reason,
    willRetry && 'It will be tried again.',
  ];

  return {
    ...DELIVERY_LOOKS[state],
    key: id,
    title: DELIVERY_TITLES[kind][state],
    detail: lines.filter(Boolean).join('\n'),
  };
}

function lastStep({ status, dueDate, lastPaidOn }: InvoiceView, format: Format, today: Day) {
  const daysLeft = daysBetween(today, dueDate);

  switch (status) {
    case 'sent': {
      const soon = daysLeft === 0 ? 'today' : `in ${counted(daysLeft, 'day')}`;
      return {
        ...WAITING,
        title: 'Awaiting payment',
        detail: `Due ${format.day(dueDate)}, ${soon}`,
      };
    }
    case 'overdue':
      return {
        ...WRONG,
        title: 'Awaiting payment',
        detail: `Was due ${format.day(dueDate, 'withYear')}`,
      };
    case 'paid': {
      const detail = lastPaidOn ? format.day(lastPaidOn, 'withYear') : 'There was nothing to pay';
      return { ...DONE, title: 'Paid in full', detail };
    }
    case 'void':
      return { ...CANCELLED, title: 'Voided', detail: 'Its time can be billed again' };
  }
}

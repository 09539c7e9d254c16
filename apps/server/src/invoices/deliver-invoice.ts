import type { Delivery } from '@focus/domain';

import type { Job } from '../jobs/job-queue.ts';
import { explainMailFailure } from '../mail/mail-failure.ts';
import type { Services } from '../services.ts';
import { findRow, updateRows } from '../sync/rows.ts';
import { transact } from '../sync/transaction.ts';
import { composeInvoiceMail } from './invoice-mail.ts';

type Outcome = Pick<Delivery, 'state' | 'reason'>;

/** The tries span at least eight hours. */
export const deliverInvoice: Job<{ deliveryId: string }> = {
  name: 'deliver-invoice',
  retry: { limit: 10, firstDelaySec: 30 },

  async run(services, { deliveryId }, { isLast }) {
    const delivery = await findRow(services.db, 'deliveries', deliveryId);
    if (delivery?.state !== 'queued') return;

    let rejected: string[];
    try {
      ({ rejected } = await services.mailer.send(await composeInvoiceMail(services, delivery)));
    } catch (error) {
      const { reason, isFinal } = explainMailFailure(error);
      await record(services, delivery, { state: isFinal || isLast ? 'failed' : 'queued', reason });
      if (isFinal) return;
      throw error;
    }
    await record(services, delivery, outcomeOf(delivery, rejected));
  },
};

/** The mail server can take the seller's copy and still refuse the client's address. */
function outcomeOf({ recipient }: Delivery, rejected: string[]): Outcome {
  if (rejected.length === 0) return { state: 'sent', reason: null };

  const isRefused = rejected.some((email) => email.toLowerCase() === recipient.toLowerCase());
  return {
    state: isRefused ? 'failed' : 'sent',
    reason: `The mail server refused ${rejected.join(', ')}.`,
  };
}

function record(services: Services, delivery: Delivery, outcome: Outcome): Promise<void> {
  return transact(services, [], (tx) =>
    updateRows(tx, 'deliveries', [delivery], { ...outcome, changedAt: tx.now }),
  );
}

import { once } from 'node:events';
import { createServer } from 'node:net';

import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';

import { deliverInvoice } from '../../src/invoices/deliver-invoice.ts';
import { createSmtpMailer } from '../../src/mail/mailer.ts';

/** Has the server mail to a port that hangs up, until the test ends or calls the result. */
export async function takeMailServerDown({ services }) {
  const deadEnd = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(deadEnd, 'listening');

  const { mailer, config } = services;
  const bringUp = () => void (services.mailer = mailer);
  services.mailer = createSmtpMailer({
    ...config,
    SMTP_URL: `smtp://127.0.0.1:${deadEnd.address().port}`,
  });

  onTestFinished(() => {
    bringUp();
    deadEnd.close();
  });
  return bringUp;
}

/**
 * Brings forward the try that the job queue has planned, which goes by the database's clock.
 * `beforehand` runs between the failed try and that one.
 */
export async function retryJob({ services }, { job, data, isLast = false, beforehand = () => {} }) {
  const isPlanned = sql`state = 'retry' and data @> ${data}`;
  const planned = sql`select id from pgboss.job where ${isPlanned}`;
  await expect.poll(async () => (await planned.execute(services.db)).rows).toHaveLength(1);
  beforehand();

  await sql`
    update pgboss.job
    set start_after = now(), retry_count = case when ${isLast} then retry_limit - 1 else retry_count end
    where ${isPlanned}`.execute(services.db);
  services.jobs.wake(job.name);
}

export const retryDelivery = (server, deliveryId: string, options?) =>
  retryJob(server, { job: deliverInvoice, data: { deliveryId }, ...options });

import { invoiceFileName, invoiceStanding, PDF_TYPE, type Delivery } from '@focus/domain';

import type { Mail } from '../mail/mailer.ts';
import type { Services } from '../services.ts';
import { invoicePdfKey } from './pdf-key.ts';
import { spellingFor } from './spelling.ts';

export async function composeInvoiceMail(
  { db, files }: Services,
  delivery: Delivery,
): Promise<Mail> {
  const { invoiceId, kind, message, replyTo } = delivery;
  const invoice = await db
    .selectFrom('invoices')
    .selectAll()
    .where('id', '=', invoiceId)
    .executeTakeFirstOrThrow();
  const payments = await db
    .selectFrom('payments')
    .selectAll()
    .where('invoiceId', '=', invoiceId)
    .execute();

  const { number, seller } = invoice;
  const spell = spellingFor(invoice);
  const { outstanding } = invoiceStanding(invoice, payments, invoice.issueDate);

  const opening =
    kind === 'reminder'
      ? `This is a reminder that invoice ${number} is still open. If you have just paid it, thank you.`
      : `Here is invoice ${number}.`;
  const facts = [
    `Total: ${spell.money(invoice.total)}`,
    payments.length > 0 && `Still to pay: ${spell.money(outstanding)}`,
    `Due: ${spell.longDay(invoice.dueDate)}`,
    invoice.reference && `Your reference: ${invoice.reference}`,
  ];

  return {
    senderName: seller.name,
    to: delivery.recipient,
    cc: delivery.ccEmails,
    bcc: [replyTo],
    replyTo,
    subject: `${kind === 'reminder' ? 'Reminder: invoice' : 'Invoice'} ${number} from ${seller.name}`,
    text: [
      message.trim() || `Hello,\n\n${opening}`,
      facts.filter(Boolean).join('\n'),
      'The invoice is attached as a PDF. Reply to this email with any questions.',
      seller.name,
    ].join('\n\n'),
    attachments: [
      {
        filename: invoiceFileName(number),
        contentType: PDF_TYPE,
        content: await files.read(invoicePdfKey(invoice)),
      },
    ],
  };
}

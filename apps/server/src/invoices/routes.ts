import { HOUR_MS, Id, IssueRequest, PDF_TYPE, SendInvoiceRequest, type } from '@focus/domain';

import { takeAllowance } from '../accounts/allowances.ts';
import { authenticate } from '../accounts/authenticate.ts';
import { mailAllowanceOfSource } from '../accounts/sign-in-limits.ts';
import type { App } from '../http/create-http-app.ts';
import type { Services } from '../services.ts';
import { issueInvoice } from './issue-invoice.ts';
import { requireOwned } from './owned-rows.ts';
import { createPdfPrinter } from './pdf/pdf-printer.ts';
import { invoicePdfKey } from './pdf-key.ts';
import { previewDraft } from './preview-draft.ts';
import { sendInvoice } from './send-invoice.ts';
import { voidInvoice } from './void-invoice.ts';

const params = type({ id: Id });

/** Everyone's PDFs wait in one line. */
const PREVIEWS = {
  kind: 'preview',
  limit: 300,
  periodMs: HOUR_MS,
  message: 'That is too many previews for one hour.',
};

export function invoiceRoutes(app: App, services: Services): void {
  const printer = createPdfPrinter();
  app.addHook('onClose', () => printer.stop());

  app.get('/api/drafts/:id/pdf', { schema: { params } }, async (request, reply) => {
    const { userId } = await authenticate(services, request);
    const draft = await requireOwned({ ...services, userId }, 'drafts', request.params.id);
    await takeAllowance({ db: services.db, now: services.now() }, { ...PREVIEWS, holder: userId });
    return reply.type(PDF_TYPE).send(await previewDraft(services, printer, draft));
  });

  app.post('/api/drafts/:id/issue', { schema: { params, body: IssueRequest } }, async (request) => {
    const { userId } = await authenticate(services, request);
    const { seen, email } = request.body;
    const sender = { userId, source: mailAllowanceOfSource(services, request) };
    await issueInvoice(services, printer, { ...sender, draftId: request.params.id, seen, email });
    return {};
  });

  app.get('/api/invoices/:id/pdf', { schema: { params } }, async (request, reply) => {
    const { userId } = await authenticate(services, request);
    const invoice = await requireOwned({ ...services, userId }, 'invoices', request.params.id);
    return reply.type(PDF_TYPE).send(await services.files.read(invoicePdfKey(invoice)));
  });

  app.post(
    '/api/invoices/:id/send',
    { schema: { params, body: SendInvoiceRequest } },
    async (request) => {
      const { userId } = await authenticate(services, request);
      const { sequence, email } = request.body;
      const sender = { userId, source: mailAllowanceOfSource(services, request) };
      await sendInvoice(services, { ...sender, invoiceId: request.params.id, sequence, email });
      return {};
    },
  );

  app.post('/api/invoices/:id/void', { schema: { params } }, async (request) => {
    const { userId } = await authenticate(services, request);
    await voidInvoice(services, { userId, invoiceId: request.params.id });
    return {};
  });
}

import {
  billClient,
  createDraft,
  deleteDraft,
  draftById,
  editDraft,
  issueDraft,
  voidInvoice,
} from '../../src/index.ts';

/** A command is noted before it is sent: it can take effect though its sender hears of a failure. */
export const invoiceSteps = {
  createDraft: async ({ device, choose }) => createDraft(device, (await choose('clients')).id),

  editDraft: async ({ device, choose, text }) =>
    editDraft(device, (await choose('drafts')).id, { reference: text }),

  deleteDraft: async ({ device, choose }) => deleteDraft(device, (await choose('drafts')).id),

  async issue({ device, choose, note }) {
    await choose('sessions', ({ invoiceId }) => invoiceId === null);
    const id = await billClient(device, (await choose('clients')).id);
    const seen = await device.read(draftById(id));
    if (!seen) return;

    const lengths = seen.priced.billedWork.map((work) => [work.id, work.durationSec]);
    const request = await note('issues', { id, secondsById: Object.fromEntries(lengths) });
    await issueDraft(device, seen, null);
    request.isConfirmed = true;
  },

  async voidInvoice({ device, choose, note }) {
    const { id } = await choose('invoices', ({ voidedAt }) => voidedAt === null);
    const request = await note('voids', { id });
    await voidInvoice(device, id);
    request.isConfirmed = true;
  },
};

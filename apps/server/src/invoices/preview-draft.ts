import { problemWithPrinting, type Draft } from '@focus/domain';

import { invalid } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { invoiceFactsOf } from './invoice-facts.ts';
import type { PdfPrinter } from './pdf/pdf-printer.ts';
import { printedPageOf } from './pdf/printed-page.ts';
import { readFullDraft } from './read-draft.ts';

/** The PDF that issuing would make now, with "Draft" in place of a number. Nothing is stored. */
export async function previewDraft(services: Services, printer: PdfPrinter, draft: Draft) {
  const full = await readFullDraft(services.db, draft);

  const problem = problemWithPrinting(draft, full.priced);
  if (problem) throw invalid(problem);

  const facts = invoiceFactsOf(full, services.now());
  return printer.print(printedPageOf({ ...facts, number: 'Draft' }, full));
}

import { trashCard } from '@focus/client';

import { INVOICES, sendInvoice, startDraft } from './invoices.ts';
import { cardIdOf, setUpStudio } from './set-up-studio.ts';
import { openStage, type Stage } from './stage.ts';
import { PEOPLE } from './studio.ts';
import { workDays } from './work-days.ts';

export const SAMPLE_EMAIL = PEOPLE.mara.email;

const DAYS = 30;

/** Plays a small studio's last month through the client's own actions, unless that has been done. */
export async function createSampleAccountIfMissing(
  settings: Record<string, string>,
  timeZone: string,
) {
  const stage = await openStage(settings, timeZone);
  try {
    if (await stage.hasAccount(SAMPLE_EMAIL)) return;
    console.log('Making the sample account. This happens once.');
    await playMonth(stage);
  } finally {
    await stage.close();
  }
}

async function playMonth(stage: Stage) {
  stage.setClock(-DAYS, '08:00');
  const studio = await setUpStudio(stage);

  let from = -DAYS;
  for (const invoice of INVOICES) {
    await workDays(studio, { from, to: invoice.issuedOn });
    await sendInvoice(studio, invoice);
    from = invoice.issuedOn + 1;
  }
  await workDays(studio, { from, to: 0 });

  await trashCard(studio.devices.mara, cardIdOf(studio, 'Wish lists'));
  await startDraft(studio);
  await stage.signEveryoneOut();
}

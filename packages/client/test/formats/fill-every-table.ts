import { createTestAuthenticator } from '@focus/server/test/accounts/test-authenticator';
import { minutes } from '@focus/server/test/test-clock';

import * as app from '../../src/index.ts';
import { aBoardWithCard } from '../builders.ts';
import { aTogglReport, importText } from '../imports/import-files.ts';
import { aDraft, emailTo, issue, logTime, TODAY } from '../invoices/builders.ts';
import { inviteAndAccept, inviteTo, userIdOf } from '../members/builders.ts';
import { goOffline, syncAll } from '../test-device.ts';
import { createFakeHealthStore, morningSteps } from '../triggers/fake-health-store.ts';

export const FILLING_TAKES_MS = minutes(2);

async function addTeam(world, { device: mara, boardId, workspaceId, cardId }) {
  const theo = await world.aDevice({ email: 'theo@quill.example' });
  await inviteAndAccept(mara, theo, { teamId: boardId });
  await inviteTo(theo, mara, { teamId: (await aBoardWithCard(theo, { name: 'Zine' })).boardId });
  await app.invite(mara, { teamId: boardId, role: 'member', email: 'ines@quill.example' });
  await app.invite(mara, { teamId: workspaceId, role: 'owner', email: 'ines@quill.example' });
  await app.startFocus(theo, cardId);
  await app.pauseTimer(theo);
  await app.resumeTimer(theo);
  return theo;
}

async function addBilling({ device: mara, draftId, projectId }) {
  await issue(mara, draftId, emailTo('billing@otter.example'));
  await app.recordPayment(mara, { invoiceId: draftId, amount: '50.00', paidOn: TODAY });
  await app.editProject(mara, projectId, { personRates: { [userIdOf(mara)]: '92.50' } });
  await importText(mara, aTogglReport([{}]));
}

async function addPersonalThings({ device: mara, cardId }) {
  const health = createFakeHealthStore({
    data: { steps: morningSteps(5200) },
    permitted: ['steps'],
  });
  await app.createTrigger(mara, { condition: { type: 'stepsGoal', steps: 5000 }, cardId });
  await app.checkHealthTriggers(mara, health, () => Promise.resolve());

  await app.addPasskey(mara, createTestAuthenticator());
  await app.addPasskey(mara, { create: () => Promise.resolve(null) });
  await app.registerPushToken(mara, { token: 'ExpoPushToken[fixture]', platform: 'ios' });
  await app.requestSignInCode(mara, 'ines@quill.example');
}

/** Creates, updates, set edits and a deletion. */
async function addUnsentWork(world, business, subtaskId: string) {
  const { device: mara, cardId, clientId } = business;
  const draftId = await app.createDraft(mara, clientId);
  await goOffline(mara);

  await app.editCard(mara, cardId, { title: 'Payment page – größer 💳', tags: ['design'] });
  await app.removeSubtask(mara, subtaskId);
  await logTime(business, { start: '2027-03-03T09:00:00.000Z', durationSec: 1800 });
  await app.startFocus(mara, cardId);
  await world.advance(FILLING_TAKES_MS);
  await app.stopTimer(mara);

  await app.saveManualLine(mara, draftId, {
    id: mara.newId(),
    kind: 'item',
    description: 'Stock photos',
    quantity: '2',
    rate: '15',
  });
  const [{ source }] = (await mara.read(app.draftById(draftId))).priced.lines;
  await app.rewordTask(mara, draftId, source, 'Checkout design');
}

/** Resolves to an offline device. It and its server then have rows in every table. */
export async function fillEveryTable(world) {
  const mara = await world.aDevice({ email: 'mara@quill.example' });
  const business = await aDraft(mara, { billingEmail: 'billing@otter.example' });
  await app.addSubtask(mara, business.cardId, 'Sketch');
  const subtaskId = await app.addSubtask(mara, business.cardId, 'Not needed');

  const theo = await addTeam(world, business);
  await addBilling(business);
  await addPersonalThings(business);
  // The server refuses this, since the card is not in the Trash.
  await app.purgeCard(mara, business.cardId);
  await syncAll(mara, theo);

  await addUnsentWork(world, business, subtaskId);
  return mara;
}

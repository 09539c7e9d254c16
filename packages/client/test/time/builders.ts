import {
  addEntry,
  createClient,
  createDraft,
  draftById,
  editBusinessProfile,
  issueDraft,
  setProjectClient,
} from '../../src/index.ts';

export const THIS_WEEK = {
  range: { from: '2027-03-08', to: '2027-03-14' },
  timeZone: 'Europe/Berlin',
};

/** An hour from 08:00 Berlin time on the test's today, unless told otherwise. */
export function anEntry(device, { projectId }, fields = {}) {
  return addEntry(device, {
    projectId,
    task: 'Checkout flow',
    start: '2027-03-11T07:00:00.000Z',
    durationSec: 3600,
    ...fields,
  });
}

/** Issues an invoice for the project's unbilled time. */
export async function billTime(owner, { workspaceId, projectId }) {
  const clientId = await createClient(owner, { name: 'Paper Otter', defaultRate: '80' });
  await setProjectClient(owner, projectId, clientId);
  await editBusinessProfile(owner, workspaceId, { businessName: 'Quill Studio' });

  const draftId = await createDraft(owner, clientId);
  await issueDraft(owner, await owner.read(draftById(draftId)), null);
}

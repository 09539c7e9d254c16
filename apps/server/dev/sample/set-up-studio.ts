import {
  addCard,
  addSubtask,
  answerInvitation,
  boardColumns,
  createBoard,
  createClient,
  createProject,
  createTrigger,
  editBusinessProfile,
  editProfile,
  editProject,
  invite,
  ownedWorkspaces,
  receivedInvitations,
  tickSubtask,
  type Device,
} from '@focus/client';

import { BOARDS, type SampleBoard, type SampleCard } from './boards.ts';
import type { Stage } from './stage.ts';
import { BUSINESS, CLIENTS, PEOPLE, type ClientKey, type PersonKey } from './studio.ts';

export interface Studio {
  stage: Stage;
  devices: Record<PersonKey, Device>;
  clientIds: Record<ClientKey, string>;
  cardIdsByTitle: Map<string, string>;
}

export function cardIdOf({ cardIdsByTitle }: Studio, title: string): string {
  const cardId = cardIdsByTitle.get(title);
  if (!cardId) throw new Error(`No sample card is called ${title}`);
  return cardId;
}

/** Everything but time and invoices. */
export async function setUpStudio(stage: Stage): Promise<Studio> {
  const [mara, theo, ines, jun] = await Promise.all([
    signUp(stage, 'mara'),
    signUp(stage, 'theo'),
    signUp(stage, 'ines'),
    signUp(stage, 'jun'),
  ]);
  for (const { id } of await mara.read(ownedWorkspaces())) {
    await editBusinessProfile(mara, id, BUSINESS);
  }
  await createTrigger(mara, {
    condition: { type: 'timeOfDay', time: '08:45', weekdays: [1, 2, 3, 4, 5] },
    cardId: null,
  });

  const studio: Studio = {
    stage,
    devices: { mara, theo, ines, jun },
    clientIds: {
      paperOtter: await createClient(mara, CLIENTS.paperOtter),
      moonmoth: await createClient(mara, CLIENTS.moonmoth),
      tinHeron: await createClient(mara, CLIENTS.tinHeron),
    },
    cardIdsByTitle: new Map(),
  };
  for (const board of BOARDS) await setUpBoard(studio, board);

  const teamId = await createBoard(jun, { name: 'Spring catalogue' });
  await invite(jun, { teamId, role: 'member', email: PEOPLE.mara.email });
  return studio;
}

async function signUp(stage: Stage, person: PersonKey): Promise<Device> {
  const { email, displayName } = PEOPLE[person];
  const device = await stage.signIn(email);
  await editProfile(device, { displayName });
  return device;
}

async function setUpBoard(studio: Studio, { name, client, teammates, columns }: SampleBoard) {
  const { mara } = studio.devices;
  const projectId = await createProject(mara, {
    name,
    clientId: client && studio.clientIds[client],
  });
  if (!client) await editProject(mara, projectId, { isBillable: false });
  const boardId = await createBoard(mara, { name, projectId });

  for (const teammate of teammates) {
    await invite(mara, { teamId: boardId, role: 'member', email: PEOPLE[teammate].email });
    await acceptInvitations(studio.devices[teammate]);
  }

  for (const [index, column] of (await mara.read(boardColumns(boardId))).entries()) {
    for (const card of columns[index] ?? []) {
      await setUpCard(studio, { ...card, boardId, columnId: column.id });
    }
  }
}

async function setUpCard(
  { stage, devices, cardIdsByTitle }: Studio,
  card: SampleCard & { boardId: string; columnId: string },
) {
  const { mara } = devices;
  const { dueInDays, assignees = [], ticked = [], unticked = [], ...fields } = card;

  const cardId = await addCard(mara, {
    ...fields,
    dueDate: dueInDays === undefined ? null : stage.day(dueInDays),
    assigneeIds: assignees.flatMap((key) => devices[key].state.getState().account?.userId ?? []),
  });
  cardIdsByTitle.set(card.title, cardId);

  for (const title of ticked) await tickSubtask(mara, await addSubtask(mara, cardId, title), true);
  for (const title of unticked) await addSubtask(mara, cardId, title);
}

async function acceptInvitations(device: Device) {
  await device.sync.now();
  for (const { id } of await device.read(receivedInvitations())) {
    await answerInvitation(device, { id, isAccepted: true });
  }
}

import { type DayRange, withItem } from '@focus/domain';

import { dueCards } from '../boards/due-cards.ts';
import type { Device } from '../device.ts';
import { readValue, writeValue } from '../store/device-values.ts';
import { query } from '../store/query.ts';
import type { Db } from '../store/schema.ts';

const PICKED_IDS = 'widgetProjectIds';

const readPickedIds = async (db: Db) => (await readValue<string[]>(db, PICKED_IDS)) ?? [];

/** The projects that have a board. With none of them picked, the widget shows them all. */
export const widgetProjects = () =>
  query({
    key: ['widgetProjects'],
    watch: { projects: true, boards: true, device_values: true },
    async read({ db }) {
      const pickedIds = await readPickedIds(db);
      const projects = await db
        .selectFrom('projects')
        .select(['id', 'name', 'color'])
        .where('id', 'in', db.selectFrom('boards').select('projectId'))
        .orderBy('name')
        .execute();

      return projects.map((project) => ({ ...project, isPicked: pickedIds.includes(project.id) }));
    },
  });

/** The choice stays on this device. */
export function pickWidgetProject(device: Device, projectId: string, isPicked: boolean) {
  return device.store.write(async (tx) => {
    await writeValue(tx, PICKED_IDS, withItem(await readPickedIds(tx.db), projectId, isPicked));
  });
}

export function pickAllWidgetProjects(device: Device) {
  return device.store.write((tx) => writeValue(tx, PICKED_IDS, []));
}

/** The picked projects' cards that are due in the range, done ones too. */
export function widgetCards(range: DayRange) {
  const due = dueCards({ ...range, withDone: true });

  return query({
    key: ['widgetCards', range],
    watch: { ...due.watch, ...widgetProjects().watch },
    async read(reader) {
      const projects = await widgetProjects().read(reader);
      const pickedIds = projects.filter((project) => project.isPicked).map(({ id }) => id);
      const isShown = (projectId: string) =>
        pickedIds.length === 0 || pickedIds.includes(projectId);
      const cards = await due.read(reader);

      return {
        cards: cards.filter((card) => isShown(card.projectId)),
        projectCount: pickedIds.length || projects.length,
      };
    },
  });
}

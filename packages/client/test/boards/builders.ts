import {
  addCard,
  addEntry,
  boardById,
  boardColumns,
  cardById,
  columnCards,
  createBoard,
  editColumn,
} from '../../src/index.ts';

/** A board whose first two columns hold these cards, each a title or a card's fields. */
export async function aBoard(
  device,
  { name = 'Storefront', toDo = [], doing = [], doingSortsBy = 'manual' } = {},
) {
  const boardId = await createBoard(device, { name });
  const { projectId } = await device.read(boardById(boardId));
  const [toDoId, doingId, doneId] = (await device.read(boardColumns(boardId))).map(({ id }) => id);
  await editColumn(device, doingId, { sortRule: doingSortsBy });

  /** Card ids by title. */
  const ids = {};
  for (const [columnId, cards] of Object.entries({ [toDoId]: toDo, [doingId]: doing })) {
    for (const card of cards) {
      const fields = typeof card === 'string' ? { title: card } : card;
      ids[fields.title] = await addCard(device, { boardId, columnId, ...fields });
    }
  }
  return { boardId, projectId, toDoId, doingId, doneId, ids };
}

/** The titles that a column shows, from the top. */
export async function titlesIn(device, { boardId }, columnName: string, filter?) {
  const columns = await device.read(boardColumns(boardId));
  const column = columns.find(({ name }) => name === columnName);
  const { ids } = await device.read(columnCards({ column, columns, filter }, 1000));

  const cards = await Promise.all(ids.map((id) => device.read(cardById(id))));
  return cards.map((card) => card.title);
}

export async function columnNames(device, { boardId }) {
  return (await device.read(boardColumns(boardId))).map((column) => column.name);
}

export async function anHourOn(device, cardId: string) {
  const { boardId, title: task } = await device.read(cardById(cardId));
  const { projectId } = await device.read(boardById(boardId));
  return addEntry(device, {
    projectId,
    boardId,
    cardId,
    task,
    start: device.now(),
    durationSec: 3600,
  });
}

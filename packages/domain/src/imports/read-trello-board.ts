import { parseISO } from 'date-fns/parseISO';

import { positionAfter } from '../boards/positions.ts';
import { MAX_TAG_LENGTH } from '../boards/records.ts';
import { dayOf } from '../calendar/days.ts';
import { toInstant } from '../calendar/instants.ts';
import { Day, MAX_NAME_LENGTH, MAX_TITLE_LENGTH, problemWith } from '../fields.ts';
import { InputError } from '../input-error.ts';
import { ImportedCard, MAX_IMPORTED_COLUMNS, type ImportedBoard } from './commands.ts';
import { fitText, quoted, storable } from './names.ts';
import type { ImportProblem } from './read-time-export.ts';
import { atOnce, eachInSteps, type Steps } from './steps.ts';
import { parseTrelloFile, type TrelloFile } from './trello-file.ts';

const DONE_NAME = /^\W*(?:done|completed?|finished)\b/i;
const INSTANT = /^\d{4}-\d\d-\d\d[T ][\d:.]+(?:Z|[+-]\d\d:?\d\d)$/;

type TrelloCard = TrelloFile['cards'][number];
type Checklist = NonNullable<TrelloFile['checklists']>[number];
type Warn = (subject: string, reason: string) => void;

export interface TrelloExport {
  source: 'trello';
  board: ImportedBoard;
  cards: ImportedCard[];
  /** Cards that are archived, or in an archived list. They are left out. */
  archivedCount: number;
  problems: ImportProblem[];
}

/** Tells JSON from CSV, whose title can start with a bracket too. */
export const looksLikeJson = (text: string) => /^\s*(?:\{\s*["}]|\[\s*[{\]])/.test(text);

/** A due date is the day that Trello's instant falls on in the time zone. */
export function readTrelloBoard(text: string, options: { timeZone: string }): TrelloExport {
  return atOnce(readTrelloBoardInSteps(text, options));
}

export function* readTrelloBoardInSteps(
  text: string,
  { timeZone }: { timeZone: string },
): Steps<TrelloExport> {
  yield 0;
  const file = parseTrelloFile(text);
  const problems: ImportProblem[] = [];
  const warn: Warn = (subject, reason) => problems.push({ row: null, subject, reason });

  const columns = columnsOf(file);
  const [firstColumn] = columns;
  if (!firstColumn || columns.length > MAX_IMPORTED_COLUMNS) {
    throw new InputError(`A board needs from 1 to ${MAX_IMPORTED_COLUMNS} lists that are open.`);
  }

  const lists = new Map(file.lists.map((list) => [list.id, list]));
  const distinctCards = [...new Map(file.cards.map((card) => [card.id, card])).values()];
  const openCards = distinctCards.filter((card) => !card.closed && !lists.get(card.idList)?.closed);
  const checklists = checklistsByCard(file, warn);
  const cards: ImportedCard[] = [];

  yield* eachInSteps(positioned(openCards), [0, 1], (card) => {
    const { title, description } = textsOf(card);
    if (!lists.has(card.idList)) warn(title, 'Its list is missing, so it goes in the first.');

    const imported = {
      sourceId: card.id,
      columnSourceId: lists.has(card.idList) ? card.idList : firstColumn.sourceId,
      position: card.position,
      title,
      description,
      dueDate: card.due ? dueDayOf(card.due, timeZone) : null,
      tags: tagsOf(card, file),
      subtasks: subtasksOf(checklists.get(card.id) ?? [], warn),
    };
    if (card.due && !imported.dueDate) {
      warn(title, `Its due date is left out: ${quoted(card.due)} is not a time.`);
    }

    if (problemWith(ImportedCard, imported))
      warn(title, 'Its description, labels or checklists are too long, so it is left out.');
    else cards.push(imported);
  });

  const name = nameOf(file, MAX_NAME_LENGTH);
  const board = { sourceId: file.id ?? firstColumn.sourceId, name, columns };
  const archivedCount = distinctCards.length - openCards.length;
  return { source: 'trello', board, cards, archivedCount, problems };
}

function nameOf({ name }: { name?: string | null }, maxLength: number): string {
  return fitText(name?.normalize() ?? '', maxLength) || 'Untitled';
}

/** In Trello's order. Things with an equal `pos` keep the order of the file. */
function inOrder<Item extends Pick<TrelloCard, 'pos'>>(items: Item[]): Item[] {
  return items
    .map((item, index) => ({ item, index, pos: Number(item.pos ?? 0) }))
    .sort((a, b) => a.pos - b.pos || a.index - b.index)
    .map(({ item }) => item);
}

function positioned<Item extends Pick<TrelloCard, 'pos'>>(items: Item[]) {
  let position: string | null = null;
  return inOrder(items).map((item) => {
    position = positionAfter(position);
    return { ...item, position };
  });
}

/** The done column is the first list that is named so, or else the last. */
function columnsOf(file: TrelloFile): ImportedBoard['columns'] {
  const lists = positioned(file.lists.filter((list) => !list.closed));
  const done = lists.find((list) => DONE_NAME.test(list.name ?? '')) ?? lists.at(-1);

  return lists.map((list) => ({
    sourceId: list.id,
    name: nameOf(list, MAX_NAME_LENGTH),
    position: list.position,
    isDone: list === done,
  }));
}

/** A name that is too long for a title opens the description in full. */
function textsOf(card: TrelloCard) {
  const title = nameOf(card, MAX_TITLE_LENGTH);
  const wholeName = title === nameOf(card, Infinity) ? '' : card.name;
  return { title, description: storable([wholeName, card.desc].filter(Boolean).join('\n\n')) };
}

function dueDayOf(due: string, timeZone: string): Day | null {
  const dueMs = INSTANT.test(due) ? parseISO(due).getTime() : NaN;
  const day = Number.isNaN(dueMs) ? due : dayOf(toInstant(dueMs), timeZone);
  return Day.allows(day) ? day : null;
}

/** A label with no name is known by its colour. */
function tagsOf(card: TrelloCard, file: TrelloFile): string[] {
  const byId = file.labels?.filter(({ id }) => id && card.idLabels?.includes(id));
  const names = [...(card.labels ?? []), ...(byId ?? [])].map(({ name, color }) =>
    fitText(name?.normalize() || color?.replace('_', ' ') || '', MAX_TAG_LENGTH),
  );
  return [...new Set(names)].filter(Boolean);
}

/** A card's checklists become one list of subtasks. With several, each item names its own. */
function subtasksOf(checklists: Checklist[], warn: Warn): ImportedCard['subtasks'] {
  return checklists.flatMap((checklist) =>
    inOrder(checklist.checkItems ?? []).map((item) => {
      const names = checklists.length > 1 ? [checklist, item] : [item];
      const wholeTitle = names.map((named) => nameOf(named, Infinity)).join(': ');

      const title = fitText(wholeTitle, MAX_TITLE_LENGTH);
      if (title !== wholeTitle) {
        warn(title, `This checklist item is cut to ${MAX_TITLE_LENGTH} characters.`);
      }
      return { title, isDone: item.state === 'complete' };
    }),
  );
}

function checklistsByCard(file: TrelloFile, warn: Warn) {
  const byCard = new Map<string, Checklist[]>(file.cards.map(({ id }) => [id, []]));

  for (const checklist of inOrder(file.checklists ?? [])) {
    const siblings = byCard.get(checklist.idCard ?? '');
    if (siblings) siblings.push(checklist);
    else
      warn(nameOf(checklist, MAX_TITLE_LENGTH), 'This checklist has no card, so it is left out.');
  }
  return byCard;
}

import { expect, test } from 'vitest';

import { readTrelloBoard } from '../../src/index.ts';
import { fixture } from './files.ts';

const BERLIN = { timeZone: 'Europe/Berlin' };
const BOARD = JSON.parse(fixture('trello.json'));

const readBoard = (changes = {}) =>
  readTrelloBoard(JSON.stringify({ ...BOARD, ...changes }), BERLIN);
const pricingCard = (changes?) => readBoard(changes).cards.find((card) => card.sourceId === 'c1');
const aChecklist = (name, idCard) => ({ name, idCard, checkItems: [{ name: 'Links' }] });

test('open lists become columns in their order, and the one named Done is the done column', () => {
  expect(readBoard().board.columns).toMatchObject([
    { name: 'Ideas', position: 'a0', isDone: false },
    { name: 'Done', position: 'a1', isDone: true },
    { name: 'Someday', position: 'a2', isDone: false },
  ]);
});

test('cards keep their order, and those with one pos keep the file’s', () => {
  expect(readBoard().cards).toMatchObject([
    { title: 'Home page', position: 'a0' },
    { title: 'Pricing page', position: 'a1' },
    { title: 'Footer', position: 'a2' },
  ]);
});

test('archived cards, and cards in archived lists, are counted as left out', () => {
  expect(readBoard().archivedCount).toBe(2);
});

test('labels become tags, and one with no name goes by its colour', () => {
  expect(pricingCard().tags).toEqual(['Design', 'green']);
});

test('a due instant becomes its day in the time zone', () => {
  expect(pricingCard().dueDate).toBe('2026-04-27');
});

test('a checklist becomes subtasks in order, with its ticks', () => {
  expect(pricingCard().subtasks).toEqual([
    { title: 'Sketch', isDone: true },
    { title: 'Build', isDone: false },
  ]);
});

test('with several checklists on a card, each subtask names its own', () => {
  const { subtasks } = pricingCard({
    checklists: [aChecklist('Copy', 'c1'), aChecklist('QA', 'c1')],
  });

  expect(subtasks.map(({ title }) => title)).toEqual(['Copy: Links', 'QA: Links']);
});

test('with a checklist whose card is missing, the rest is read and there is one warning', () => {
  expect(readBoard({ checklists: [...BOARD.checklists, aChecklist('QA', 'gone')] })).toMatchObject({
    cards: [{}, { subtasks: [{}, {}] }, {}],
    problems: [{ subject: 'QA', reason: 'This checklist has no card, so it is left out.' }],
  });
});

test('a board needs no more than its lists and cards', () => {
  const text = JSON.stringify({ lists: BOARD.lists, cards: BOARD.cards });

  expect(readTrelloBoard(text, BERLIN).cards).toHaveLength(3);
});

test.each([
  ['one card', JSON.stringify(BOARD.cards[0]), /one Trello card, not a board.*Export as JSON/],
  ['other JSON', '[{"description":"Checkout"}]', /not a Trello board/],
  ['a cut-off file', fixture('trello.json').slice(0, 200), /cut off/],
  ['a card with no list', '{"lists":[],"cards":[{"id":"c1"}]}', /at cards\.0\.idList/],
])('%s gets a message that says what is wrong', (_kind, text, message) => {
  expect(() => readTrelloBoard(text, BERLIN)).toThrow(message);
});

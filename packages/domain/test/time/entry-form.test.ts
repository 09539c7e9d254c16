import { expect, test } from 'vitest';

import {
  durationFollowing,
  endFollowing,
  entryFieldsOf,
  EntryForm,
  typedTimesOf,
} from '../../src/index.ts';

const AN_ID = '0b0e7c1e-5d0a-4a53-9d0c-3a7a1c9e42b7';
const TASK = {
  userId: AN_ID,
  projectId: AN_ID,
  boardId: null,
  cardId: null,
  task: 'Checkout',
  note: '',
  isBillable: true,
};

function aFormInBerlin(start: string, durationSec: number) {
  const clock = { timeZone: 'Europe/Berlin', uses24Hours: true, start };
  return { clock, typed: { ...TASK, ...typedTimesOf(durationSec, clock) } };
}

const saved = ({ typed, clock }, edits = {}) =>
  entryFieldsOf(EntryForm.assert({ ...typed, ...edits }), clock);

const savedWithEnd = (form, endTime: string) =>
  saved(form, { endTime, duration: durationFollowing({ ...form.typed, endTime }, form.clock) });

test('an entry that is saved untouched keeps its exact start and duration', () => {
  const form = aFormInBerlin('2027-03-11T09:04:37.250Z', 1477);

  expect(saved(form)).toMatchObject({ start: '2027-03-11T09:04:37.250Z', durationSec: 1477 });
});

test('an end after the clocks went back counts the hour that came twice', () => {
  const form = aFormInBerlin('2026-10-25T00:30:00.000Z', 600);

  expect(savedWithEnd(form, '04:00')).toMatchObject({
    start: '2026-10-25T00:30:00.000Z',
    durationSec: 9000,
  });
});

test('an end that reads earlier than the start is on the next day', () => {
  const form = aFormInBerlin('2027-01-31T22:30:00.000Z', 600);

  expect(savedWithEnd(form, '00:30').durationSec).toBe(3600);
});

test('an end that equals the start is no time, not a whole day', () => {
  const { typed, clock } = aFormInBerlin('2027-03-11T09:00:20.000Z', 600);

  expect(durationFollowing({ ...typed, endTime: '10:00' }, clock)).toBe('0:00');
});

test('a new start keeps the duration', () => {
  const form = aFormInBerlin('2027-03-11T09:00:00.000Z', 1500);

  expect(saved(form, { startTime: '8' })).toMatchObject({
    start: '2027-03-11T07:00:00.000Z',
    durationSec: 1500,
  });
});

test('the end follows a new duration past midnight', () => {
  const { typed, clock } = aFormInBerlin('2027-03-11T22:00:00.000Z', 600);

  expect(endFollowing({ ...typed, duration: '90m' }, clock)).toEqual({
    time: '00:30',
    day: '2027-03-12',
    isOnLaterDay: true,
  });
});

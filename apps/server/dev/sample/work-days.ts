import { startFocus, startStopwatch, stopTimer } from '@focus/client';

import { cardIdOf, type Studio } from './set-up-studio.ts';
import type { PersonKey } from './studio.ts';

interface Stint {
  person: PersonKey;
  weekdays: number[];
  start: typeof startFocus;
  /** Each starts a run. */
  starts: string[];
  /** Days take turns among these, and among the cards, so that no two are alike. */
  ends: string[];
  earlyCards: string[];
  recentCards: string[];
}

const RECENT_DAYS = 11;
const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

/** They follow one another, since everyone shares one clock. */
const STINTS: Stint[] = [
  {
    person: 'mara',
    weekdays: MONDAY_TO_FRIDAY,
    start: startFocus,
    starts: ['08:34', '09:04', '09:35'],
    ends: ['10:00'],
    earlyCards: [],
    recentCards: ['Checkout flow redesign', 'Product page templates', 'Search and filters'],
  },
  {
    person: 'mara',
    weekdays: MONDAY_TO_FRIDAY,
    start: startStopwatch,
    starts: ['10:30'],
    ends: ['12:00', '13:00', '12:15', '12:45', '12:30'],
    earlyCards: ['Site map', 'Mood boards', 'Basket', 'Wordmark', 'Home page', 'Colour palette'],
    recentCards: ['Cup sleeve artwork', 'Logo lockups', 'Bookkeeping', 'Checkout flow redesign'],
  },
  {
    person: 'theo',
    weekdays: [1, 3, 4],
    start: startStopwatch,
    starts: ['13:15'],
    ends: ['14:30', '15:00', '14:15'],
    earlyCards: ['Kickoff workshop', 'Catalogue import'],
    recentCards: ['Repair slot calendar', 'Checkout flow redesign'],
  },
  {
    person: 'ines',
    weekdays: [2, 5],
    start: startStopwatch,
    starts: ['15:30'],
    ends: ['16:15', '17:00', '16:30'],
    earlyCards: ['Typeface shortlist', 'Home page'],
    recentCards: ['Search and filters', 'Logo lockups'],
  },
];

/** Times each weekday's work, as far as it lies in the past. Days count from today. */
export function workDays(studio: Studio, { from, to }: { from: number; to: number }) {
  return studio.stage.offline(async () => {
    for (let offset = from; offset <= to; offset++) await workDay(studio, offset);
  });
}

async function workDay(studio: Studio, offset: number) {
  const { stage, devices } = studio;
  const weekday = new Date(stage.day(offset)).getUTCDay();
  const inTurn = (choices: string[]) => choices[Math.abs(offset) % choices.length];

  for (const { person, weekdays, start, starts, ends, earlyCards, recentCards } of STINTS) {
    const end = inTurn(ends);
    const title = inTurn(offset < -RECENT_DAYS ? earlyCards : recentCards);
    if (!weekdays.includes(weekday) || !title || !end || !stage.hasPassed(offset, end)) continue;

    const cardId = cardIdOf(studio, title);
    for (const time of starts) {
      stage.setClock(offset, time);
      await start(devices[person], cardId);
    }
    stage.setClock(offset, end);
    await stopTimer(devices[person]);
  }
}

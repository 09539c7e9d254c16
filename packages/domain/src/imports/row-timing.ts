import { addDays } from '../calendar/days.ts';
import { msBetween, SECOND_MS } from '../calendar/instants.ts';
import type { Day, Instant } from '../fields.ts';
import { InputError } from '../input-error.ts';
import { MAX_SESSION_SEC } from '../time/records.ts';
import { datePartOf, readDay, splitDateAndTime, type DateOrder } from './dates.ts';
import type { ExportField } from './formats.ts';
import { quoted } from './names.ts';
import { readClockSec, readDurationSec, readMinutesSec } from './times.ts';
import { createZoneClock } from './zone-clock.ts';

const WORKDAY_START_SEC = 9 * 3600;
const DAY_SEC = 24 * 3600;

/** A row's value for a field. It is empty where the file has no such column. */
export type Cell = (field: ExportField) => string;

export interface Timing {
  day: Day;
  /** The start as the file gives it, in seconds since midnight. Null where it gives none. */
  clockSec: number | null;
  start: Instant;
  /** The other start that the clock time can mean, on the night when the clocks go back. */
  twinStart?: Instant;
  durationSec: number;
}

export function readOrRefuse<Value>(
  read: (cell: string) => Value | undefined,
  cell: string,
  expected: string,
): Value {
  const value = read(cell);
  if (value === undefined) throw new InputError(`${quoted(cell)} is not ${expected}.`);
  return value;
}

/** Reads when each row of one file starts and how long it lasts, or throws the reason. */
export function createTimingReader(timeZone: string, dateOrder: DateOrder) {
  const { instantOn, twinOn } = createZoneClock(timeZone);
  const days = new Map<string, Day>();
  const nextFreeSec = new Map<string, number>();

  function dayIn(cell: string): Day {
    const date = datePartOf(cell);
    const day = days.get(date) ?? readOrRefuse((text) => readDay(text, dateOrder), date, 'a date');
    days.set(date, day);
    return day;
  }

  function secondsToEnd(cell: Cell, day: Day, clockSec: number | null): number {
    const endSec = clockSecIn(cell('endTime'));
    if (clockSec === null || endSec === null) throw new InputError('It has no duration.');

    const endDate = cell('endDate') || splitDateAndTime(cell('endTime'))?.date;
    const endDay = endDate ? dayIn(endDate) : addDays(day, endSec < clockSec ? 1 : 0);
    return msBetween(instantOn(day, clockSec), instantOn(endDay, endSec)) / SECOND_MS;
  }

  /** A stated duration stands over the end time, which would count a pause as work. */
  function durationSecOf(cell: Cell, day: Day, clockSec: number | null): number {
    const statedSec = statedDurationSec(cell);
    if (statedSec === undefined) return secondsToEnd(cell, day, clockSec);

    const mayBeMinutes =
      /^[1-9]\d+$/.test(cell('duration')) && clockSec !== null && cell('endTime');
    if (mayBeMinutes && statedSec > 2 * secondsToEnd(cell, day, clockSec)) {
      throw new InputError(
        `${cell('duration')} hours do not fit between its start and end. Match the column as Minutes.`,
      );
    }
    return statedSec;
  }

  /** A person's entries with no start follow one another from 09:00, and stay on their day. */
  function placeInDay(cell: Cell, day: Day, durationSec: number): number {
    const key = [day, cell('person'), cell('lastName'), cell('email')].join('\n');
    const clockSec = nextFreeSec.get(key) ?? WORKDAY_START_SEC;
    const endSec = clockSec + durationSec;
    nextFreeSec.set(key, endSec < DAY_SEC ? endSec : WORKDAY_START_SEC);
    return clockSec;
  }

  return (cell: Cell): Timing => {
    if (cell('date') === '') throw new InputError('It has no date.');
    const day = dayIn(cell('date'));
    const clockSec = clockSecIn(cell('startTime')) ?? clockSecBesideDate(cell);

    const durationSec = durationSecOf(cell, day, clockSec);
    if (durationSec === 0) throw new InputError('It has no time on it.');
    if (durationSec < 0) {
      throw new InputError('Its time is negative. Shorten the entry that it corrects.');
    }
    if (durationSec > MAX_SESSION_SEC) {
      throw new InputError(`It is longer than ${MAX_SESSION_SEC / 3600} hours.`);
    }

    const start = instantOn(day, clockSec ?? placeInDay(cell, day, durationSec));
    return { day, clockSec, start, twinStart: twinOn(day, start), durationSec };
  };
}

function clockSecIn(cell: string): number | null {
  if (cell === '') return null;
  return readOrRefuse(readClockSec, splitDateAndTime(cell)?.time ?? cell, 'a time such as 13:30');
}

/** A spreadsheet adds midnight to a plain date, so with no end time that is no start. */
function clockSecBesideDate(cell: Cell): number | null {
  const clockSec = clockSecIn(splitDateAndTime(cell('date'))?.time ?? '');
  return clockSec === 0 && cell('endTime') === '' ? null : clockSec;
}

function statedDurationSec(cell: Cell): number | undefined {
  const [duration, minutes] = [cell('duration'), cell('minutes')];
  if (!duration && !minutes) return undefined;

  return (
    (duration ? readOrRefuse(readDurationSec, duration, 'a duration such as 1:30 or 1.5') : 0) +
    (minutes ? readOrRefuse(readMinutesSec, minutes, 'a number of minutes') : 0)
  );
}

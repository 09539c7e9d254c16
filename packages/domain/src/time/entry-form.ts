import { dayOf, daysBetween } from '../calendar/days.ts';
import { Day, Id, MAX_TITLE_LENGTH, requiredText, type, type Instant } from '../fields.ts';
import { clockTimeOf, durationSecUntil, endOfEntry, entryStartAt } from './entry-times.ts';
import { formatExactDuration } from './format-duration.ts';
import { Session } from './records.ts';
import { TypedDuration } from './typed-duration.ts';
import { onTwelveHourClock, TypedTime } from './typed-time.ts';

/** What a person may set on a session. */
export const ENTRY_FIELDS = [
  'projectId',
  'boardId',
  'cardId',
  'task',
  'start',
  'durationSec',
  'note',
  'isBillable',
] as const;
export type EntryFields = Pick<Session, (typeof ENTRY_FIELDS)[number]>;

export const EntryForm = Session.pick('userId', 'boardId', 'cardId', 'note', 'isBillable').merge({
  projectId: Id.configure({ message: 'Choose a project' }),
  task: requiredText(MAX_TITLE_LENGTH, 'Enter a task, or choose a card'),
  day: Day,
  startTime: TypedTime,
  endTime: TypedTime,
  duration: TypedDuration,
});
type TypedEntry = typeof EntryForm.inferIn;

type TypedTimes = Pick<TypedEntry, 'day' | 'startTime' | 'endTime' | 'duration'>;

/** How a form reads and spells its times. */
export interface EntryClock {
  timeZone: string;
  uses24Hours: boolean;
  /** The start that the form opened with. */
  start: Instant;
}

export function typedTimesOf(durationSec: number, clock: EntryClock): TypedTimes {
  const { start, timeZone } = clock;

  return {
    day: dayOf(start, timeZone),
    startTime: spellTime(start, clock),
    endTime: spellTime(endOfEntry({ start, durationSec }), clock),
    duration: durationSec > 0 ? formatExactDuration(durationSec) : '',
  };
}

/** The end is only ever the start plus the duration, so that an edit never bills a pause. */
export function entryFieldsOf(form: typeof EntryForm.infer, clock: EntryClock): EntryFields {
  const { userId, day, startTime, endTime, duration, task, ...fields } = form;
  const start = entryStartAt({ day, time: startTime }, clock.timeZone, clock.start);

  return { ...fields, task: task.trim(), start, durationSec: duration };
}

/** The end that follows from the typed start and duration, once both can be read. */
export function endFollowing(typed: TypedTimes, clock: EntryClock) {
  const start = typedStart(typed, clock);
  const durationSec = TypedDuration(typed.duration);
  if (!start || durationSec instanceof type.errors) return undefined;

  const end = endOfEntry({ start, durationSec });
  const day = dayOf(end, clock.timeZone);
  return { time: spellTime(end, clock), day, isOnLaterDay: daysBetween(typed.day, day) > 0 };
}

/** The duration that follows from the typed start and end, once both can be read. */
export function durationFollowing(typed: TypedTimes, clock: EntryClock): string | undefined {
  const start = typedStart(typed, clock);
  const endTime = TypedTime(typed.endTime);
  if (!start || endTime instanceof type.errors) return undefined;

  return formatExactDuration(durationSecUntil(start, endTime, clock.timeZone));
}

function typedStart({ day, startTime }: TypedTimes, clock: EntryClock): Instant | undefined {
  const time = TypedTime(startTime);
  if (time instanceof type.errors) return undefined;
  return entryStartAt({ day, time }, clock.timeZone, clock.start);
}

function spellTime(instant: Instant, { timeZone, uses24Hours }: EntryClock): string {
  const time = clockTimeOf(instant, timeZone);
  return uses24Hours ? time : onTwelveHourClock(time);
}

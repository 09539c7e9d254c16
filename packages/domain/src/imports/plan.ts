import type { DayRange } from '../calendar/days.ts';
import type { Day } from '../fields.ts';
import { InputError } from '../input-error.ts';
import type { ImportedEntry, ImportedProject } from './commands.ts';
import { entryIdentity, personIdentity, projectIdentity } from './identity.ts';
import { comparableName } from './names.ts';
import { termsOfProjects, type ProjectEntries } from './project-terms.ts';
import type { ExportedEntry, TimeExport } from './read-time-export.ts';
import { eachInSteps, type Steps } from './steps.ts';

const MAX_IMPORTED_PROJECTS = 2000;
const MAX_IMPORTED_PEOPLE = 500;

export interface ExportedPerson {
  identity: string;
  name: string;
  email: string;
  totalSec: number;
}

/** A file's entries, and what they add up to. */
export interface TimePlan extends TimeExport {
  totalSec: number;
  /** Null with no entries. */
  span: DayRange | null;
  projects: ImportedProject[];
  people: ExportedPerson[];
}

export interface ImportAnswers {
  /** The identity of the person in the file who is the user. Null where none is. */
  ownIdentity: string | null;
  /** The last day that was billed elsewhere, for a file that does not tell. Null where none was. */
  billedThrough: Day | null;
}

export function* planTimeImport(found: TimeExport): Steps<TimePlan> {
  const projects = new Map<string, ProjectEntries>();
  const people = new Map<string, ExportedPerson>();
  const days = new Set<Day>();
  let totalSec = 0;

  yield* eachInSteps(found.entries, [0, 1], (entry) => {
    const { project, person: name, email, durationSec } = entry;
    const client = found.columns.client === undefined ? null : entry.client;

    const key = projectIdentity(entry);
    const group = projects.get(key) ?? { project, client, entries: [] };
    group.entries.push(entry);
    projects.set(key, group);

    const identity = personIdentity(entry);
    const person = people.get(identity) ?? { identity, name, email, totalSec: 0 };
    person.totalSec += durationSec;
    if (identity) people.set(identity, person);

    days.add(entry.day);
    totalSec += durationSec;
  });

  if (projects.size > MAX_IMPORTED_PROJECTS || people.size > MAX_IMPORTED_PEOPLE) {
    throw new InputError(
      `One file can name at most ${MAX_IMPORTED_PROJECTS} projects and ${MAX_IMPORTED_PEOPLE} people. Export a shorter period at a time.`,
    );
  }

  const [from, ...laterDays] = [...days].sort();
  return {
    ...found,
    totalSec,
    span: from ? { from, to: laterDays.pop() ?? from } : null,
    projects: termsOfProjects([...projects.values()]),
    people: [...people.values()].sort((a, b) => b.totalSec - a.totalSec),
  };
}

/** Who in the file is the user. Only an email address settles it; anything else is a proposal. */
export function findSelfInExport(
  people: ExportedPerson[],
  user: { email: string; displayName: string },
): { identity: string | null | undefined; isSettled: boolean } {
  if (people.length === 0) return { identity: null, isSettled: true };

  const byEmail = people.find(({ email }) => email === user.email.toLowerCase());
  if (byEmail) return { identity: byEmail.identity, isSettled: true };

  const byName = people.find(
    ({ name }) => comparableName(name) === comparableName(user.displayName),
  );
  const likely = people.length === 1 ? people[0] : byName;
  return { identity: likely?.identity, isSettled: false };
}

/** True where only the user knows which of the file's time was billed. */
export function leavesBillingOpen({ tellsInvoiced, projects }: TimePlan): boolean {
  return !tellsInvoiced && projects.some((project) => project.isBillable);
}

const wasBilled = (entry: ExportedEntry, billedThrough: Day | null) =>
  entry.isInvoiced || (entry.isBillable && billedThrough !== null && entry.day <= billedThrough);

/** The file's time that would be ready to bill. */
export function unbilledSecOf(entries: ExportedEntry[], billedThrough: Day | null): number {
  return entries
    .filter((entry) => entry.isBillable && !wasBilled(entry, billedThrough))
    .reduce((sum, entry) => sum + entry.durationSec, 0);
}

/** The entries as the server takes them, made one by one as they are sent. */
export function* entriesToImport(
  entries: ExportedEntry[],
  { ownIdentity, billedThrough }: ImportAnswers,
): Generator<ImportedEntry> {
  const repeats = new Map<string, number>();

  for (const entry of entries) {
    const identity = entryIdentity(entry);
    const repeat = repeats.get(identity) ?? 0;
    repeats.set(identity, repeat + 1);

    const { row, isInvoiced, rate, amount, currency, ...fields } = entry;
    const isMine = entry.person === '' || personIdentity(entry) === ownIdentity;
    yield { ...fields, repeat, isMine, isBilledElsewhere: wasBilled(entry, billedThrough) };
  }
}

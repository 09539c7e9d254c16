import { comparableName } from './names.ts';
import type { Details } from './row-details.ts';
import type { Timing } from './row-timing.ts';

export interface ProjectNames {
  project: string;
  /** Empty where the project has no client, and null where the file does not say. */
  client: string | null;
}

type PersonNames = Pick<Details, 'person' | 'email'>;

export const projectIdentity = ({ client, project }: ProjectNames) =>
  `${comparableName(client ?? '')}\n${comparableName(project)}`;

/** Empty for an entry that names nobody. */
export const personIdentity = ({ email, person }: PersonNames) => email || comparableName(person);

/**
 * What makes two rows, in any two files, the same entry. It leaves out what a later export or a
 * spreadsheet changes: the wording, the flags, and the seconds.
 */
export function entryIdentity(
  entry: ProjectNames & PersonNames & Pick<Details, 'task'> & Omit<Timing, 'start'>,
): string {
  return [
    personIdentity(entry),
    projectIdentity(entry),
    entry.day,
    entry.clockSec === null ? comparableName(entry.task) : Math.floor(entry.clockSec / 60),
    Math.floor(entry.durationSec / 60),
  ].join('\n');
}

/** Finds the project that a file means among those that exist. */
export function createProjectFinder<Known extends ProjectNames>(projects: Known[]) {
  const byName = new Map<string, Known[]>();
  for (const known of projects) {
    const name = comparableName(known.project);
    byName.set(name, [...(byName.get(name) ?? []), known]);
  }

  return ({ project, client }: ProjectNames): Known | undefined => {
    const namesakes = byName.get(comparableName(project)) ?? [];
    if (client === null && namesakes.length === 1) return namesakes[0];
    return namesakes.find(
      (known) => projectIdentity(known) === projectIdentity({ project, client }),
    );
  };
}

import { billedSecOf, dayOf, formatDuration, taskKeyOf } from '@focus/domain';

import type { FullDraft } from '../read-draft.ts';
import type { Spelling } from '../spelling.ts';

/** The time behind the lines, under their wording. Notes on entries are private, and stay out. */
export function printedTimeListOf({ workspace, client, priced }: FullDraft, spell: Spelling) {
  const { incrementMin } = client;
  const descriptions = new Map(priced.lines.map((line) => [line.source, line.description]));

  return {
    note: incrementMin > 0 ? `Each entry is rounded up to ${incrementMin} minutes.` : '',
    entries: priced.billedWork.map((work) => ({
      day: spell.day(dayOf(work.start, workspace.timeZone)),
      description: descriptions.get(taskKeyOf(work)) ?? work.task,
      person: work.personName ?? '',
      duration: formatDuration(billedSecOf(work.durationSec, incrementMin)),
    })),
  };
}

import type { DraftView } from '@focus/client';
import { dayOf, type Day } from '@focus/domain';

import { useDevice } from '../../data/app-context';

/** The date that the draft would bear if it were issued now: today, where the business is. */
export function useIssueDate({ workspace }: DraftView): Day {
  return dayOf(useDevice().now(), workspace.timeZone);
}

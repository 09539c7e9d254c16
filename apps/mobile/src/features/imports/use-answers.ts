import { profile, type ImportPlan } from '@focus/client';
import {
  CLIENT_DEFAULTS,
  findSelfInExport,
  leavesBillingOpen,
  type ImportAnswers,
} from '@focus/domain';
import { useState } from 'react';

import { useAdapters } from '../../data/app-context';
import { useQuery } from '../../data/use-query';
import { useChosenWorkspace } from '../billing/workspace-field';

type Given = Partial<ImportAnswers & { workspaceId: string }>;

export type Answers = ReturnType<typeof useAnswers>;

/** What the user says about a file. An answer is undefined while its question is open. */
export function useAnswers(plan: ImportPlan) {
  const user = useQuery(profile());
  const ownCurrency = useAdapters().locale.currency ?? CLIENT_DEFAULTS.currency;
  const [given, setGiven] = useState<Given>({});
  const [hasTried, setHasTried] = useState(false);
  const workspaceId = useChosenWorkspace(given.workspaceId)?.id;

  const people = plan.source === 'trello' ? [] : plan.people;
  const self = user && findSelfInExport(people, user);
  const asksWho = self?.isSettled === false;
  const asksBilled = plan.source !== 'trello' && leavesBillingOpen(plan);

  // Matching the columns again can settle a question, or take the chosen person away.
  const isChosen =
    given.ownIdentity === null || people.some(({ identity }) => identity === given.ownIdentity);
  const ownIdentity = asksWho && isChosen ? given.ownIdentity : self?.identity;
  const billedThrough = asksBilled ? given.billedThrough : null;

  return {
    workspaceId,
    ownCurrency,
    ownIdentity,
    billedThrough,
    asksWho,
    asksBilled,
    hasTried,
    give: (answer: Given) => setGiven({ ...given, ...answer }),
    /** All the answers. With one still open, its field says so instead. */
    take() {
      setHasTried(true);
      if (!workspaceId || ownIdentity === undefined || billedThrough === undefined) return null;
      return { workspaceId, ownCurrency, ownIdentity, billedThrough };
    },
  };
}

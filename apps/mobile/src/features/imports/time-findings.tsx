import { newInImport } from '@focus/client';
import { formatDuration, type ImportedProject, type TimePlan } from '@focus/domain';

import { useFormat } from '../../data/use-format';
import { useQuery } from '../../data/use-query';
import { FoundList } from './found-list';
import type { Answers } from './use-answers';

/** The clients, projects and people that the import brings. */
export function TimeFindings({ plan, answers }: { plan: TimePlan; answers: Answers }) {
  const { workspaceId = '', ownCurrency, ownIdentity } = answers;
  const format = useFormat();
  const added = useQuery(newInImport(workspaceId, plan.projects), { keepPrevious: true });

  const rateOf = ({ rate, currency }: Pick<ImportedProject, 'rate' | 'currency'>) =>
    rate === null ? undefined : format.perHour(rate, currency ?? ownCurrency);

  return (
    <>
      <FoundList
        title="New clients"
        items={added?.clients ?? []}
        describe={(client) => ({
          title: client.name,
          trailing: rateOf(client) ?? client.currency ?? ownCurrency,
        })}
      />
      <FoundList
        title="New projects"
        items={added?.projects ?? []}
        describe={(terms) => ({
          title: terms.project,
          subtitle: terms.client || 'No client',
          trailing: terms.isBillable ? (rateOf(terms) ?? 'No rate') : 'Not billable',
        })}
      />
      <FoundList
        title="People"
        items={plan.people}
        describe={({ identity, name, email, totalSec }) => ({
          title: identity === ownIdentity ? `${name} (you)` : name,
          subtitle: email || undefined,
          trailing: formatDuration(totalSec),
        })}
      />
    </>
  );
}

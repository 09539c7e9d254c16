import type { ImportProblem } from '@focus/domain';

import { FoundList } from './found-list';

export function ProblemList({ title, problems }: { title: string; problems: ImportProblem[] }) {
  return (
    <FoundList
      title={title}
      items={problems}
      describe={({ row, subject, reason }) => ({
        title: subject ?? `Row ${row}`,
        subtitle: reason,
      })}
    />
  );
}

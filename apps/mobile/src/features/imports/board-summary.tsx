import type { TrelloExport } from '@focus/domain';

import { Row } from '../../ui/row';
import { SummaryPanel } from './summary-panel';
import { useCounted } from './wording';

export function BoardSummary({ plan: { board, cards, archivedCount } }: { plan: TrelloExport }) {
  const counted = useCounted();

  return (
    <SummaryPanel
      source="trello"
      name={board.name}
      figure={counted(cards.length, 'card')}
      detail={board.columns.map(({ name }) => name).join(' · ')}
    >
      <Row title="Done column" trailing={board.columns.find(({ isDone }) => isDone)?.name} />
      {archivedCount > 0 && (
        <Row title="Left out" trailing={counted(archivedCount, 'archived card')} />
      )}
    </SummaryPanel>
  );
}

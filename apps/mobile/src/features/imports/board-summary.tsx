import type { TrelloExport } from '@focus/domain';

import { useFormat } from '../../data/use-format';
import { Row } from '../../ui/row';
import { SummaryPanel } from './summary-panel';

export function BoardSummary({ plan: { board, cards, archivedCount } }: { plan: TrelloExport }) {
  const format = useFormat();

  return (
    <SummaryPanel
      source="trello"
      name={board.name}
      figure={format.count(cards.length, 'card')}
      detail={board.columns.map(({ name }) => name).join(' · ')}
    >
      <Row title="Done column" trailing={board.columns.find(({ isDone }) => isDone)?.name} />
      {archivedCount > 0 && (
        <Row title="Left out" trailing={format.count(archivedCount, 'archived card')} />
      )}
    </SummaryPanel>
  );
}

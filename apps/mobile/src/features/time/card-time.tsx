import { cardTime } from '@focus/client';
import { formatDuration } from '@focus/domain';

import { useQuery } from '../../data/use-query';
import { SectionHeading } from '../../ui/panel';

export function CardTime({ cardId }: { cardId: string }) {
  const time = useQuery(cardTime(cardId));
  if (!time) return null;

  return <SectionHeading title="Logged time" trailing={formatDuration(time.totalSec)} />;
}

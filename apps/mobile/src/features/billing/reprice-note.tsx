import { pricedUnbilledTime } from '@focus/client';
import { formatDuration, repricedSec, type RateTerms } from '@focus/domain';
import Info from 'lucide-react-native/icons/info';

import { useQuery } from '../../data/use-query';
import { Banner } from '../../ui/banner';

/** Says how much of a client's or project's unbilled time the form's rates would reprice. */
export function RepriceNote({
  of,
  changeTo,
}: {
  of: { clientId: string } | { projectId: string };
  changeTo: (time: { userId: string }) => Partial<RateTerms>;
}) {
  const unbilled = useQuery(pricedUnbilledTime(of)) ?? [];
  const durationSec = repricedSec(unbilled, changeTo);
  if (durationSec === 0) return null;

  return (
    <Banner
      tone="info"
      icon={Info}
      message={`This reprices ${formatDuration(durationSec)} of unbilled time.`}
    />
  );
}

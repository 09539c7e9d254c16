import { setDraftPeriod, type DraftView } from '@focus/client';
import { formatDuration, periodBetween } from '@focus/domain';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';

import { useAction } from '../../data/use-action';
import { Banner } from '../../ui/banner';

export function DraftBanners({ view: { draft, workspace, earlier } }: { view: DraftView }) {
  const setPeriod = useAction(setDraftPeriod);
  const wider = earlier && periodBetween(earlier.firstDay, draft.periodTo);

  const openProfile = () =>
    router.dismissTo(`/more/business?workspaceId=${workspace.id}`, { withAnchor: true });

  return (
    <>
      {!workspace.isNumberConfirmed && (
        <Banner
          message="The server was restored from a backup."
          action={{ label: 'Confirm the next number', onPress: openProfile }}
        />
      )}
      {wider && (
        <Banner
          tone="info"
          icon={Clock}
          message={`${formatDuration(earlier.durationSec)} from before this period is also unbilled.`}
          action={
            wider.from === earlier.firstDay
              ? { label: 'Include', onPress: () => setPeriod(draft.id, wider) }
              : undefined
          }
        />
      )}
    </>
  );
}

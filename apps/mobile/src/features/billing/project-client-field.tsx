import { clientById, pricedUnbilledTime, projectList, setProjectClient } from '@focus/client';
import { formatDuration, repricedSec } from '@focus/domain';

import { useAction } from '../../data/use-action';
import { useQuery } from '../../data/use-query';
import { showUndoToast } from '../../ui/toasts';
import { ClientField } from './client-field';

/** Saves as soon as a client is picked. Only owners know a project's client, so only they see it. */
export function ProjectClientField({
  projectId,
  disabled,
}: {
  projectId: string;
  disabled?: boolean;
}) {
  const project = useQuery(projectList())?.find(({ id }) => id === projectId);
  const setClient = useAction(setProjectClient);

  const changeClient = useAction(async (device, clientId: string | null) => {
    const earlierClientId = project?.clientId;
    const unbilled = await device.read(pricedUnbilledTime({ projectId }));
    const client = clientId ? await device.read(clientById(clientId)) : null;
    await setProjectClient(device, projectId, clientId);

    const durationSec = repricedSec(unbilled, () => ({ client }));
    if (earlierClientId && durationSec > 0) {
      showUndoToast(`Repriced ${formatDuration(durationSec)} of unbilled time`, () =>
        setClient(projectId, earlierClientId),
      );
    }
  });

  if (!project?.isOwned) return null;

  return (
    <ClientField
      workspaceId={project.workspaceId}
      value={project.clientId}
      onChange={changeClient}
      disabled={disabled}
    />
  );
}

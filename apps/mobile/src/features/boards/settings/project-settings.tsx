import { editBoard, moveUnbilledTime, unbilledBoardTime } from '@focus/client';
import { formatDuration } from '@focus/domain';
import { useState } from 'react';

import { useAction, useBusyAction } from '../../../data/use-action';
import { useIsOwner } from '../../../data/use-is-owner';
import { ConfirmSheet } from '../../../ui/confirm-sheet';
import { ProjectClientField } from '../../billing/project-client-field';
import { ProjectField } from '../../billing/project-field';
import type { OpenBoard } from '../with-board';

export function ProjectSettings({ board, isAdmin }: OpenBoard) {
  const isOwner = useIsOwner(board.workspaceId);
  const [offer, setOffer] = useState<{ projectId: string; totalSec: number }>();

  const setProject = useAction(async (device, projectId: string) => {
    if (projectId === board.projectId) return;
    await editBoard(device, board.id, { projectId });

    const { totalSec } = await device.read(unbilledBoardTime(board.id));
    if (totalSec > 0) setOffer({ projectId, totalSec });
  });

  const moveTime = useBusyAction(async (device, projectId: string) => {
    await moveUnbilledTime(device, { boardId: board.id, projectId });
    setOffer(undefined);
  });

  return (
    <>
      <ProjectField
        hint={
          isOwner === false
            ? 'Only an admin who owns the business can change it.'
            : 'Time on this board is logged and billed under it.'
        }
        workspaceId={board.workspaceId}
        value={board.projectId}
        onChange={setProject}
        disabled={!isAdmin || !isOwner}
      />
      <ProjectClientField projectId={board.projectId} disabled={!isAdmin} />
      {offer && (
        <ConfirmSheet
          title="Move unbilled time too?"
          message={`This board has ${formatDuration(offer.totalSec)} of unbilled time. In the new project it is billed at that project’s rates.`}
          confirmLabel="Move time"
          cancelLabel="Leave it"
          busy={moveTime.isBusy}
          onConfirm={() => moveTime.run(offer.projectId)}
          onClose={() => setOffer(undefined)}
        />
      )}
    </>
  );
}

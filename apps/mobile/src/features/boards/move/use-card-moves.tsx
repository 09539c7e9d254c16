import {
  moveCard,
  resortWarning,
  type CardDestination,
  type CardFilter,
  type ResortWarning,
} from '@focus/client';
import { useState } from 'react';

import { useAction } from '../../../data/use-action';
import { MoveSheet } from './move-sheet';
import { ResortSheet } from './resort-sheet';

/** Moves cards, asking first where a sorted column would put one elsewhere. Render `sheet`. */
export function useCardMoves(filter?: CardFilter) {
  const [choosingId, chooseDestination] = useState<string>();
  const [asking, setAsking] = useState<{ warning: ResortWarning; proceed: () => unknown }>();
  const move = useAction(moveCard);

  const moveTo = useAction(async (device, cardId: string, destination: CardDestination) => {
    const warning = await device.read(resortWarning(cardId, destination, filter));

    if (warning) setAsking({ warning, proceed: () => move(cardId, destination) });
    else await moveCard(device, cardId, destination);
  });

  const sheet = (
    <>
      {choosingId && (
        <MoveSheet
          cardId={choosingId}
          filter={filter}
          onChoose={(destination) => moveTo(choosingId, destination)}
          onClose={() => chooseDestination(undefined)}
        />
      )}
      {asking && (
        <ResortSheet
          warning={asking.warning}
          onConfirm={asking.proceed}
          onClose={() => setAsking(undefined)}
        />
      )}
    </>
  );

  return { moveTo, chooseDestination, sheet };
}

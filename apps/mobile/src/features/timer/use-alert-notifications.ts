import { watchAlerts } from '@focus/client';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAdapters, useDevice } from '../../data/app-context';
import { timerUi } from './timer-ui';

/** Tells of teammates' changes and joins, except on the board that the user is looking at. */
export function useAlertNotifications(): void {
  const device = useDevice();
  const { notifications } = useAdapters().timer;

  useEffect(
    () =>
      watchAlerts(device, {
        isMuted: ({ boardId }) =>
          AppState.currentState !== 'background' && timerUi.getState().boardOnScreen === boardId,
        show: ({ type, boardId, title, body }) =>
          notifications.show({
            id: `${type}:${boardId}`,
            title,
            body,
            url: type === 'timerJoined' ? '/timer' : `/board/${boardId}`,
          }),
      }),
    [device, notifications],
  );
}

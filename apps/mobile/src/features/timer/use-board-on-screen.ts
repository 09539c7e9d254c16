import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { timerUi } from './timer-ui';

/** Mutes the board's alerts while this screen is in front: the user sees its changes anyway. */
export function useBoardOnScreen(boardId: string | undefined): void {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused || !boardId) return;
    timerUi.setState({ boardOnScreen: boardId });
    return () => timerUi.setState({ boardOnScreen: null });
  }, [isFocused, boardId]);
}

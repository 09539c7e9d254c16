import {
  formatTimerDigits,
  SECOND_MS,
  TIMER_CONTROL_LABELS,
  type TimerNotice,
} from '@focus/domain';
import { createURL } from 'expo-linking';

import { palettes } from '../../ui/tokens';
import type { ActivityPhase, ActivityProps } from './live-activity-layout';

export function activityPropsOf(notice: TimerNotice, nowMs: number): ActivityProps {
  const current = phaseOf(notice, nowMs);
  const finalSec = notice.countsDown ? 0 : (notice.elapsedMs + notice.remainingMs) / SECOND_MS;
  const timeIsUp = {
    ...current,
    subtitle: 'Time is up. Tap to go on.',
    span: undefined,
    digits: formatTimerDigits(finalSec),
    fraction: 0,
    buttons: [],
  };

  return {
    title: notice.title,
    current,
    whenStale: notice.following ? phaseOf(notice.following, nowMs + notice.remainingMs) : timeIsUp,
  };
}

function phaseOf(notice: TimerNotice, nowMs: number): ActivityPhase {
  const { subtitle, isBreak, countsDown, digits, fraction } = notice;
  const colorName = isBreak ? 'break' : 'accent';
  const span = { fromMs: nowMs - notice.elapsedMs, toMs: nowMs + notice.remainingMs };

  // A button reaches only a living app. Stop must always work, so it is a link.
  const stopUrl = createURL('timer', { queryParams: { stop: notice.runId } });

  return {
    subtitle,
    isBreak,
    countsDown,
    digits,
    fraction,
    span: notice.isPaused ? undefined : span,
    color: { light: palettes.light[colorName], dark: palettes.dark[colorName] },
    buttons: notice.controls.map((control) => ({
      control,
      label: TIMER_CONTROL_LABELS[control],
      url: control === 'stop' ? stopUrl : undefined,
    })),
  };
}

import { ReplaceRunQuestion } from './replace-run-question';
import { StopwatchEndQuestion } from './stopwatch-end-question';
import { useAlertNotifications } from './use-alert-notifications';
import { useNotificationTaps } from './use-notification-taps';
import { useStopToasts } from './use-stop-toasts';

/** What the timer does on screen, whichever screen is in front. */
export function TimerHost() {
  useAlertNotifications();
  useNotificationTaps();
  useStopToasts();

  return (
    <>
      <ReplaceRunQuestion />
      <StopwatchEndQuestion />
    </>
  );
}

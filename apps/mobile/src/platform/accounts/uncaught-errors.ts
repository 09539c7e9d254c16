import type { SendReport } from './raygun';

/** React Native turns this on only in development, and gives it no type. */
declare const HermesInternal:
  | {
      enablePromiseRejectionTracker?: (options: {
        allRejections: boolean;
        onUnhandled: (id: number, error: unknown) => void;
      }) => void;
    }
  | undefined;

export function watchUncaughtErrors(send: SendReport): void {
  // React Native's own handler ends the app on a fatal error, so it goes second.
  const handleAsUsual = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    void send(error).then(() => handleAsUsual(error, isFatal));
  });

  HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, error) => void send(error),
  });
}

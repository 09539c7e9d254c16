import type { SendReport } from './raygun';

export function watchUncaughtErrors(send: SendReport): void {
  window.addEventListener('error', ({ error }) => void send(error));
  window.addEventListener('unhandledrejection', ({ reason }) => void send(reason));
}

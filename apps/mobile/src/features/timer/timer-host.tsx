export function TimerHost() {
  return null;
}

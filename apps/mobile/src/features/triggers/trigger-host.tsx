export function TriggerHost() {
  return null;
}

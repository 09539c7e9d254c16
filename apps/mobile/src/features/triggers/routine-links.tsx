export function RoutineLinks() {
  return null;
}

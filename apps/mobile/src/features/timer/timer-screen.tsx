import { Screen } from '../../ui/screen';

export function TimerScreen() {
  return <Screen title="Timer" />;
}

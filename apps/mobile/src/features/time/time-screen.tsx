import { Screen } from '../../ui/screen';

export function TimeScreen() {
  return <Screen title="Time" />;
}

import { Screen } from '../../ui/screen';

export function TodayScreen() {
  return <Screen title="Today" />;
}

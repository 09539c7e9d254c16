import { router } from 'expo-router';

import { Screen } from '../../ui/screen';
import { CardSearch } from './card-search';

export function SearchScreen() {
  return (
    <Screen title="Search" scroll={false}>
      <CardSearch autoFocus onChoose={(card) => router.push(`/card/${card.id}`)} />
    </Screen>
  );
}

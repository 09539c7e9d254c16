import { dismissRefusedChange, refusedChanges, type ResultOf } from '@focus/client';
import CloudCheck from 'lucide-react-native/icons/cloud-check';

import { useAction } from '../../data/use-action';
import { useFormat } from '../../data/use-format';
import { useQuery } from '../../data/use-query';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { goBack } from '../../ui/go-back';
import { VStack } from '../../ui/layout';
import { List } from '../../ui/list';
import { Panel } from '../../ui/panel';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';

export function RefusedChangesScreen() {
  const changes = useQuery(refusedChanges());

  return (
    <Screen title="Couldn't sync" scroll={false}>
      {changes?.length === 0 ? (
        <EmptyState
          icon={CloudCheck}
          title="Nothing was refused"
          message="If the server refuses a change, it is kept here with the reason."
          action={{ label: 'Go back', onPress: goBack }}
        />
      ) : (
        <List
          data={changes}
          keyExtractor={(change) => change.id}
          renderItem={({ item }) => <RefusedChange change={item} />}
        />
      )}
    </Screen>
  );
}

function RefusedChange({ change }: { change: ResultOf<typeof refusedChanges>[number] }) {
  const format = useFormat();
  const dismiss = useAction(dismissRefusedChange);

  return (
    <Panel padded style={{ marginBottom: space.md }}>
      <VStack gap="xs">
        <Text variant="headline">{change.label}</Text>
        <Text variant="meta" color="textMuted">
          {format.dayAt(change.at)}, {format.time(change.at)}
        </Text>
      </VStack>
      <Text color="danger">{change.reason}</Text>
      {change.typedTexts.map((text) => (
        <Text key={text} selectable color="textSecondary">
          {text}
        </Text>
      ))}
      <Button
        label="Dismiss"
        spokenLabel={`Dismiss ${change.label}`}
        variant="neutral"
        small
        onPress={() => dismiss(change.id)}
      />
    </Panel>
  );
}

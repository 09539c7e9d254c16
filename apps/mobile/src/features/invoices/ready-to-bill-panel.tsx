import { billClient, type ReadyToBill } from '@focus/client';
import { router } from 'expo-router';
import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useBusyAction } from '../../data/use-action';
import { useFormat } from '../../data/use-format';
import { Button } from '../../ui/button';
import { HStack, VStack } from '../../ui/layout';
import { Divider, Panel } from '../../ui/panel';
import { Row } from '../../ui/row';
import { ProjectLine } from '../../ui/tag';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { ChooseClientsSheet } from './choose-clients-sheet';

export function ReadyToBillPanel({ ready }: { ready: ReadyToBill }) {
  const { clients, totals, noClient } = ready;
  const format = useFormat();
  const [isChoosing, setIsChoosing] = useState(false);
  const hasTime = clients.length + noClient.projects.length > 0;

  return (
    <Panel>
      <VStack gap="xs" style={styles.summary}>
        <HStack spread wrap gap="sm">
          <Text role="heading" aria-level={2} variant="callout" weight="semibold">
            Ready to bill
          </Text>
          <Text variant="callout" color="textMuted" tabular>
            {hasTime ? `${format.hours(ready.hours)} unbilled` : 'No unbilled time'}
          </Text>
        </HStack>
        {totals.map(({ currency, amount }) => (
          <Text key={currency} variant="amount" tabular>
            {format.money(amount, currency)}
          </Text>
        ))}
      </VStack>

      {clients.map((client, index) => (
        <Fragment key={client.id}>
          <Divider inset={index > 0} />
          <ClientRow client={client} />
        </Fragment>
      ))}

      {noClient.projects.length > 0 && (
        <>
          <Divider inset={clients.length > 0} />
          <Row
            title="No client"
            subtitle={`${format.hours(noClient.hours)} billable`}
            trailing={
              <Button
                label="Choose client"
                variant="neutral"
                small
                onPress={() => setIsChoosing(true)}
              />
            }
          />
        </>
      )}
      {isChoosing && (
        <ChooseClientsSheet projects={noClient.projects} onClose={() => setIsChoosing(false)} />
      )}
    </Panel>
  );
}

function ClientRow({ client }: { client: ReadyToBill['clients'][number] }) {
  const { name, rate, currency } = client;
  const format = useFormat();
  const hours = format.hours(client.hours);

  const bill = useBusyAction(async (device) =>
    router.push(`/draft/${await billClient(device, client.id)}`),
  );

  return (
    <Row
      title={name}
      subtitle={
        <ProjectLine color={client.color}>
          {rate === undefined ? hours : `${hours} × ${format.money(rate, currency)}`}
        </ProjectLine>
      }
      trailing={
        <>
          <Text weight="semibold" tabular>
            {format.money(client.amount, currency)}
          </Text>
          <Button
            label="Bill"
            spokenLabel={`Bill ${name}`}
            variant="soft"
            small
            onPress={bill.run}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: space.gutter, paddingVertical: 14 },
});

import {
  isHealthTrigger,
  setTriggerEnabled,
  type HealthNeed,
  type ListedTrigger,
} from '@focus/client';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../data/app-context';
import { useAction } from '../../data/use-action';
import { Banner } from '../../ui/banner';
import { HStack, VStack } from '../../ui/layout';
import { IconTile, Row, Toggle } from '../../ui/row';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { describeCondition } from './describe-condition';
import { RestoreAccessSheet } from './restore-access-sheet';
import { TRIGGER_KINDS } from './trigger-kinds';

export function TriggerRow({ trigger, need }: { trigger: ListedTrigger; need?: HealthNeed }) {
  const title = describeCondition(trigger.condition, useAdapters().locale);
  const setEnabled = useAction(setTriggerEnabled);
  const [isRestoringAccess, setIsRestoringAccess] = useState(false);

  const edit = () => router.push(`/trigger/${trigger.id}`);
  const restoreAccess = () => setIsRestoringAccess(true);
  const toggle = (isOn: boolean) =>
    isOn && need === 'permission' ? restoreAccess() : setEnabled(trigger.id, isOn);

  return (
    <View>
      <HStack style={styles.line}>
        <Touchable onPress={edit} style={styles.link}>
          <Row
            title={title}
            leading={<IconTile glyph={TRIGGER_KINDS[trigger.condition.type].icon} />}
            subtitle={
              !trigger.isCardGone && (
                <Text variant="meta" color="textMuted" numberOfLines={1}>
                  {trigger.cardTitle ?? 'Opens the daily brief'}
                </Text>
              )
            }
          />
        </Touchable>
        <Toggle label={title} value={trigger.isEnabled} onChange={toggle} />
      </HStack>

      {(need || trigger.isCardGone) && (
        <VStack gap="sm" style={styles.problems}>
          {need && (
            <Banner
              message="Health access needed"
              action={{
                label: need === 'permission' ? 'Allow' : 'Settings',
                onPress: restoreAccess,
              }}
            />
          )}
          {trigger.isCardGone && (
            <Banner
              message="Its card is gone"
              action={{ label: 'Choose another', onPress: edit }}
            />
          )}
        </VStack>
      )}

      {isRestoringAccess && isHealthTrigger(trigger) && (
        <RestoreAccessSheet
          trigger={trigger}
          canAsk={need === 'permission'}
          onClose={() => setIsRestoringAccess(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingRight: space.gutter },
  link: { flex: 1, paddingVertical: space.xs },
  problems: { paddingHorizontal: space.sm, paddingBottom: space.sm },
});

import { readTypedDecimal } from '@focus/domain';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Modal, ScrollView } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { useAdapters } from '../src/data/app-context';
import { useAction } from '../src/data/use-action';
import { Button, IconButton } from '../src/ui/button';
import { HStack, VStack } from '../src/ui/layout';
import { Text } from '../src/ui/text';
import { TextField } from '../src/ui/text-field';
import { makeStyles } from '../src/ui/theme';
import { READABLE_WIDTH, space } from '../src/ui/tokens';
import { USUAL_RESTING_BPM, type FakeHealthStore, type FakeReadings } from './fake-health-store';

const LABELS: Record<keyof FakeReadings, string> = {
  steps: 'Steps today',
  distanceKm: 'Kilometres today',
  activeKcal: 'Active kcal today',
  stillMin: 'Minutes since the last step',
  sleep: 'Minutes of sleep, ending now',
  workout: 'Minutes of workout, ending now',
  mindfulness: 'Mindful minutes, ending now',
  heartRate: 'Heart rate',
  restingHeartRate: `Resting heart rate (usually ${USUAL_RESTING_BPM})`,
};

/** It lies outside the app's navigator and its providers, so it cannot be a `Screen` or a `Sheet`. */
export function FakeHealthScreen({
  store,
  isOpen,
  onClose,
}: {
  store: FakeHealthStore;
  isOpen: boolean;
  onClose: () => void;
}) {
  const styles = useStyles();
  const { decimalMark } = useAdapters().locale;
  const [texts, setTexts] = useState<Record<string, string>>({});

  const record = useAction(async (device) => {
    const readings = Object.entries(texts).flatMap(([name, text]) => {
      const decimal = readTypedDecimal(text, decimalMark);
      return decimal === undefined ? [] : [[name, Number(decimal)] as const];
    });

    store.record(Object.fromEntries(readings), device.now());
    onClose();
    await device.wake();
  });

  const revoke = useAction(async (device) => {
    store.revokeAll();
    onClose();
    await device.wake();
  });

  return (
    <Modal visible={isOpen} aria-label="Fake health data" onRequestClose={onClose}>
      <SafeAreaProvider>
        <SafeAreaView style={styles.page}>
          <HStack spread style={styles.block}>
            <Text role="heading" variant="title">
              Fake health data
            </Text>
            <IconButton label="Close" icon={X} onPress={onClose} />
          </HStack>
          <ScrollView automaticallyAdjustKeyboardInsets contentContainerStyle={styles.block}>
            {Object.entries(LABELS).map(([name, label]) => (
              <TextField
                key={name}
                label={label}
                placeholder="No data"
                inputMode="decimal"
                value={texts[name] ?? ''}
                onChangeText={(text) => setTexts({ ...texts, [name]: text })}
              />
            ))}
          </ScrollView>
          <VStack style={styles.block}>
            <Button label="Record and check triggers" onPress={record} />
            <Button label="Revoke all access" variant="danger" small onPress={revoke} />
          </VStack>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  block: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
}));

import { readTypedDecimal } from '@focus/domain';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useState } from 'react';
import { View } from 'react-native';

import { useAdapters } from '../src/data/app-context';
import { useAction } from '../src/data/use-action';
import { Button, IconButton } from '../src/ui/button';
import { Sheet } from '../src/ui/sheet';
import { TextField } from '../src/ui/text-field';
import { makeStyles } from '../src/ui/theme';
import { radius } from '../src/ui/tokens';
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

/** A tab at the edge of the screen, which opens the fake store's values. */
export function FakeHealthControls({ store }: { store: FakeHealthStore }) {
  const styles = useStyles();
  const { decimalMark } = useAdapters().locale;
  const [isOpen, setIsOpen] = useState(false);
  const [texts, setTexts] = useState<Record<string, string>>({});

  const record = useAction(async (device) => {
    const readings = Object.entries(texts).flatMap(([name, text]) => {
      const decimal = readTypedDecimal(text, decimalMark);
      return decimal === undefined ? [] : [[name, Number(decimal)] as const];
    });

    store.record(Object.fromEntries(readings), device.now());
    setIsOpen(false);
    await device.wake();
  });

  const revoke = useAction(async (device) => {
    store.revokeAll();
    setIsOpen(false);
    await device.wake();
  });

  return (
    <View style={styles.tab}>
      <IconButton
        label="Fake health data"
        icon={FlaskConical}
        color="info"
        onPress={() => setIsOpen(true)}
      />

      {isOpen && (
        <Sheet
          title="Fake health data"
          onClose={() => setIsOpen(false)}
          footer={
            <>
              <Button label="Record and check triggers" onPress={record} />
              <Button label="Revoke all access" variant="danger" small onPress={revoke} />
            </>
          }
        >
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
        </Sheet>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tab: {
    position: 'absolute',
    right: 0,
    bottom: '25%',
    borderTopLeftRadius: radius.control,
    borderBottomLeftRadius: radius.control,
    backgroundColor: colors.infoSoft,
  },
}));

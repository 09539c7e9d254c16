import { isHealthTrigger, triggerList } from '@focus/client';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useState } from 'react';
import { View } from 'react-native';

import { useQuery } from '../src/data/use-query';
import { IconButton } from '../src/ui/button';
import { makeStyles } from '../src/ui/theme';
import { radius } from '../src/ui/tokens';
import { FakeHealthScreen } from './fake-health-screen';
import type { FakeHealthStore } from './fake-health-store';

/** A tab at the edge of the screen. It keeps out of the way until there is a trigger to try. */
export function FakeHealthControls({ store }: { store: FakeHealthStore }) {
  const styles = useStyles();
  const hasHealthTrigger = useQuery(triggerList())?.some(isHealthTrigger);
  const [isOpen, setIsOpen] = useState(false);

  if (!hasHealthTrigger) return null;

  return (
    <View style={styles.tab}>
      <IconButton
        label="Fake health data"
        icon={FlaskConical}
        color="info"
        onPress={() => setIsOpen(true)}
      />
      <FakeHealthScreen store={store} isOpen={isOpen} onClose={() => setIsOpen(false)} />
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

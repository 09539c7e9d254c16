import { PROJECT_COLOR_COUNT } from '@focus/domain';
import { View } from 'react-native';

import { Text } from './text';
import { makeStyles, useProjectColor } from './theme';
import { radius } from './tokens';

const MOST_SHOWN = 3;

interface Someone {
  userId: string;
  displayName: string;
}

export function initialsOf(name: string): string {
  const firstLetters = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return firstLetters.slice(0, 2).join('').toUpperCase();
}

export function Avatar({ person, size = 28 }: { person: Someone; size?: number }) {
  const color = parseInt(person.userId.slice(0, 4), 16) % PROJECT_COLOR_COUNT;
  return <Disc text={initialsOf(person.displayName)} color={color} size={size} />;
}

export function Avatars({ people }: { people: Someone[] }) {
  const styles = useStyles();
  if (people.length === 0) return null;

  return (
    <View
      accessible
      role="img"
      aria-label={people.map((person) => person.displayName).join(', ')}
      style={styles.group}
    >
      {people.slice(0, MOST_SHOWN).map((person) => (
        <View key={person.userId} style={styles.overlapping}>
          <Avatar person={person} />
        </View>
      ))}
      {people.length > MOST_SHOWN && (
        <View style={styles.overlapping}>
          <Disc text={`+${people.length - MOST_SHOWN}`} color={null} size={28} />
        </View>
      )}
    </View>
  );
}

function Disc({ text, color, size }: { text: string; color: number | null; size: number }) {
  const styles = useStyles();
  const backgroundColor = useProjectColor(color);

  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Text
        variant="label"
        color="onAccent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38 }}
      >
        {text}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  group: { flexDirection: 'row', paddingLeft: 6 },
  overlapping: {
    marginLeft: -6,
    borderWidth: 1.5,
    borderColor: colors.surface,
    borderRadius: radius.round,
  },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
}));

import { DEFAULT_COLUMN_NAMES } from '@focus/domain';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';

import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { makeStyles } from '../../../ui/theme';
import { radius, space } from '../../../ui/tokens';

const CARDS = [['waiting', 'waiting', 'waiting'], ['running'], ['done', 'done']];

/** A small board with a timer running on one of its cards. */
export function FirstBoardPicture() {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.board}>
      {DEFAULT_COLUMN_NAMES.map((name, columnIndex) => (
        <View key={name} style={styles.column}>
          <Text variant="label" color="textSecondary" allowFontScaling={false} style={styles.name}>
            {name}
          </Text>
          {CARDS[columnIndex]?.map((state, index) => (
            <View key={index} style={[styles.card, state === 'running' && styles.runningCard]}>
              <View style={styles.lines}>
                <View style={styles.line} />
                <View style={[styles.line, styles.shortLine]} />
              </View>
              {state === 'running' && (
                <View style={styles.badge}>
                  <Icon glyph={Play} color="onAccent" size={11} filled />
                </View>
              )}
              {state === 'done' && (
                <View style={[styles.badge, styles.doneBadge]}>
                  <Icon glyph={Check} color="success" size={14} />
                </View>
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  board: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm, marginBottom: space.xl },
  column: {
    width: 92,
    gap: 6,
    padding: 6,
    borderRadius: radius.control,
    backgroundColor: colors.well,
  },
  name: { paddingHorizontal: 6, paddingVertical: 2 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    height: 48,
    paddingHorizontal: space.sm,
    borderWidth: 1.5,
    borderColor: colors.surface,
    borderRadius: space.sm,
    backgroundColor: colors.surface,
  },
  runningCard: { borderColor: colors.accent },
  lines: { flex: 1, gap: space.sm },
  line: { height: 5, borderRadius: radius.round, backgroundColor: colors.outline },
  shortLine: { width: '62%', backgroundColor: colors.divider },
  badge: {
    width: 23,
    height: 23,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  doneBadge: { backgroundColor: colors.successSoft },
}));

import { View } from 'react-native';

import { Text } from './text';
import { makeStyles } from './theme';
import { radius, space, TOUCH_TARGET } from './tokens';
import { Touchable } from './touchable';

export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled,
}: {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => unknown;
  disabled?: boolean;
}) {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isChosen && styles.chosen]}>
              <Text
                variant="callout"
                weight={isChosen ? 'semibold' : 'medium'}
                color={isChosen ? 'text' : 'textSecondary'}
                centered
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  target: { flexGrow: 1, minHeight: TOUCH_TARGET, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.control - 3,
  },
  chosen: { backgroundColor: colors.surface },
}));

import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon } from './icon';
import { makeStyles } from './theme';
import { radius, TOUCH_TARGET } from './tokens';
import { Touchable } from './touchable';

export function Checkbox({
  label,
  checked,
  onChange,
  disabled,
}: {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => unknown;
  disabled?: boolean;
}) {
  const styles = useStyles();

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.target}
    >
      <CheckMark checked={checked} />
    </Touchable>
  );
}

/** The box alone, for a row that is a checkbox as a whole. */
export function CheckMark({ checked }: { checked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, checked && styles.checked]}>
      {checked && <Icon glyph={Check} color="surface" size={16} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radius.tag,
  },
  checked: { borderColor: colors.textSecondary, backgroundColor: colors.textSecondary },
}));

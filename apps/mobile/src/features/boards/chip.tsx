import type { ReactNode } from 'react';

import { CheckMark } from '../../ui/checkbox';
import { Text } from '../../ui/text';
import { makeStyles } from '../../ui/theme';
import { radius, space, TOUCH_TARGET } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

/** One of several short choices that can each be on or off. */
export function CheckChip({
  label,
  checked,
  onChange,
}: {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => unknown;
}) {
  const styles = useStyles();

  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.chip}
    >
      <CheckMark checked={checked} />
      <ChipLabel>{label}</ChipLabel>
    </Touchable>
  );
}

export function ButtonChip({
  label,
  spokenLabel,
  trailing,
  onPress,
}: {
  label: string;
  spokenLabel: string;
  trailing: ReactNode;
  onPress: () => unknown;
}) {
  const styles = useStyles();

  return (
    <Touchable aria-label={spokenLabel} onPress={onPress} style={styles.chip}>
      <ChipLabel>{label}</ChipLabel>
      {trailing}
    </Touchable>
  );
}

function ChipLabel({ children }: { children: string }) {
  return (
    <Text variant="callout" weight="medium" numberOfLines={1}>
      {children}
    </Text>
  );
}

const useStyles = makeStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: 280,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
}));

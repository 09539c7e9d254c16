import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { useColors } from './theme';
import { radius, space, TOUCH_TARGET, type ColorName } from './tokens';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { ground: 'accent', ink: 'onAccent' },
  soft: { ground: 'accentSoft', ink: 'accent' },
  neutral: { ground: 'fill', ink: 'text' },
  strong: { ground: 'text', ink: 'background' },
  break: { ground: 'break', ink: 'onAccent' },
  danger: { ground: 'fill', ink: 'danger' },
  plain: { ground: null, ink: 'accent' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: Glyph;
  iconFilled?: boolean;
  small?: boolean;
  /** Shares a row's width with its siblings. */
  grow?: boolean;
  disabled?: boolean;
  busy?: boolean;
  /** Where the label alone would not say what it acts on. */
  spokenLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  iconFilled,
  small,
  grow,
  disabled,
  busy,
  spokenLabel,
}: ButtonProps) {
  const colors = useColors();
  const { ground, ink } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[
        styles.button,
        small && styles.small,
        grow && styles.grow,
        ground && { backgroundColor: colors[ground] },
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {icon && !busy && <Icon glyph={icon} color={ink} size={18} filled={iconFilled} />}
      <Text variant={small ? 'callout' : 'headline'} weight="semibold" color={ink} centered>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  icon,
  onPress,
  color,
  filled,
  disabled,
}: {
  label: string;
  icon: Glyph;
  onPress: () => unknown;
  color?: ColorName;
  filled?: boolean;
  disabled?: boolean;
}) {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.iconButton}>
      <Icon glyph={icon} color={color} size={22} filled={filled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  small: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, gap: 6, borderRadius: radius.control },
  grow: { flexGrow: 1, flexShrink: 1 },
  iconButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

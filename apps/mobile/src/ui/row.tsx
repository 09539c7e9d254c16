import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { Icon, type Glyph } from './icon';
import { HStack, VStack } from './layout';
import { Text } from './text';
import { makeStyles, useColors } from './theme';
import { palettes, radius, space, type ColorName } from './tokens';
import { Touchable } from './touchable';

interface RowContent {
  title: string;
  subtitle?: ReactNode;
  color?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A row that only shows. Wrap it in a `Touchable` for roles that `LinkRow` does not cover. */
export function Row({ title, subtitle, color, leading, trailing }: RowContent) {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      {leading}
      <HStack grow wrap style={styles.content}>
        <VStack gap="xs" style={styles.words}>
          <Text weight="medium" color={color} numberOfLines={2}>
            {title}
          </Text>
          {typeof subtitle === 'string' ? (
            <Text variant="meta" color="textMuted">
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </VStack>
        {typeof trailing === 'string' ? (
          <Text color="textSecondary" tabular numberOfLines={1} style={styles.value}>
            {trailing}
          </Text>
        ) : (
          trailing && <HStack gap="md">{trailing}</HStack>
        )}
      </HStack>
    </View>
  );
}

/** A row that leads somewhere. */
export function LinkRow({
  onPress,
  disabled,
  ...content
}: RowContent & { onPress: () => unknown; disabled?: boolean }) {
  const styles = useStyles();

  return (
    <Touchable onPress={onPress} disabled={disabled} style={styles.link}>
      <VStack grow>
        <Row {...content} />
      </VStack>
      <View style={styles.chevron}>
        <Icon glyph={ChevronRight} color="textMuted" size={18} />
      </View>
    </Touchable>
  );
}

interface ToggleProps {
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

export function Toggle({ label, value, onChange, disabled }: ToggleProps & { label: string }) {
  const colors = useColors();

  return (
    <Switch
      aria-label={label}
      value={value}
      disabled={disabled}
      onValueChange={(next) => void onChange(next)}
      trackColor={{ true: colors.accent, false: colors.outline }}
      {...WHITE_THUMB}
    />
  );
}

/** The web's switch takes the thumb's colour when on from a property of its own. */
const WHITE_THUMB = {
  thumbColor: palettes.light.surface,
  activeThumbColor: palettes.light.surface,
};

export function SwitchRow({ value, onChange, disabled, ...content }: RowContent & ToggleProps) {
  return (
    <Row
      {...content}
      trailing={
        <Toggle label={content.title} value={value} onChange={onChange} disabled={disabled} />
      }
    />
  );
}

/** An icon on a tile, to lead a row. */
export function IconTile({ glyph }: { glyph: Glyph }) {
  const styles = useStyles();

  return (
    <View style={styles.tile}>
      <Icon glyph={glyph} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.gutter,
    paddingVertical: 10,
  },
  content: { justifyContent: 'flex-end', columnGap: space.md, rowGap: space.xs },
  // What would leave the words less than this, such as a large amount, moves under them.
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 112 },
  value: { maxWidth: '100%' },
  link: { flexDirection: 'row', alignItems: 'center' },
  chevron: { marginLeft: -space.sm, marginRight: space.md },
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
}));

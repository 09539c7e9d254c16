import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { Field } from '../../ui/field';
import { Icon } from '../../ui/icon';
import { HStack } from '../../ui/layout';
import { useScheme } from '../../ui/use-scheme';
import { projectColorIn, radius, space, TOUCH_TARGET } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

/** In the order of the palette. */
const COLOR_NAMES = ['Blue', 'Purple', 'Ochre', 'Slate', 'Green', 'Pink', 'Indigo', 'Brown'];

export function ColorField({
  value,
  onChange,
}: {
  value: number;
  onChange: (color: number) => unknown;
}) {
  const scheme = useScheme();

  return (
    <Field label="Colour">
      <HStack role="radiogroup" aria-label="Colour" wrap spread style={styles.row}>
        {COLOR_NAMES.map((name, color) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.centered, styles.target]}
          >
            <View
              style={[
                styles.centered,
                styles.swatch,
                { backgroundColor: projectColorIn(scheme, color) },
              ]}
            >
              {color === value && <Icon glyph={Check} color="onAccent" size={18} />}
            </View>
          </Touchable>
        ))}
      </HStack>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The targets reach into the gutters, so that all eight fit one line of a 360-point phone.
  row: { marginHorizontal: -space.md, maxWidth: 420 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  target: { flexGrow: 1, minWidth: TOUCH_TARGET, height: TOUCH_TARGET },
  swatch: { width: 30, height: 30, borderRadius: radius.round },
});

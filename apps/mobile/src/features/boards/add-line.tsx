import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../ui/icon';
import { HStack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { BareInput, KEEPS_KEYBOARD } from './bare-input';

interface Props {
  label: string;
  fieldLabel: string;
  problemWith: (text: string) => string | undefined;
  /** Resolves to whether it was added, as an action from `useAction` does. */
  add: (text: string) => Promise<boolean>;
}

/** A button that turns into a field. Return adds and keeps the keyboard up, and leaving adds too. */
export function AddLine({ disabled, ...props }: Props & { disabled?: boolean }) {
  const [isOpen, setIsOpen] = useState(false);
  if (isOpen) return <AddField {...props} onClose={() => setIsOpen(false)} />;

  return (
    <Touchable disabled={disabled} onPress={() => setIsOpen(true)} style={styles.line}>
      <Icon glyph={Plus} color="textSecondary" size={22} />
      <Text color="textSecondary" weight="medium">
        {props.label}
      </Text>
    </Touchable>
  );
}

function AddField({ fieldLabel, problemWith, add, onClose }: Props & { onClose: () => void }) {
  const [text, setText] = useState('');
  /** Return, losing focus and going back can all come before a render, and must add it once. */
  const unsaved = useRef('');

  function type(typed: string) {
    unsaved.current = typed;
    setText(typed);
  }

  /** Resolves to whether nothing is left unsaved. */
  async function submit(): Promise<boolean> {
    const typed = unsaved.current.trim();
    if (typed === '') return true;
    if (problemWith(typed) !== undefined) return false;

    type('');
    const isAdded = await add(typed);
    if (!isAdded) type(typed);
    return isAdded;
  }

  async function leave() {
    if (await submit()) onClose();
  }

  const submitLatest = useEffectEvent(() => void submit());
  useEffect(() => () => submitLatest(), []);

  return (
    <HStack style={styles.line}>
      <Icon glyph={Plus} color="accent" size={22} />
      <BareInput
        label={fieldLabel}
        placeholder={fieldLabel}
        value={text}
        error={text.trim() === '' ? undefined : problemWith(text.trim())}
        autoFocus
        {...KEEPS_KEYBOARD}
        onChangeText={type}
        onSubmitEditing={() => void (text.trim() === '' ? leave() : submit())}
        onBlur={() => void leave()}
      />
    </HStack>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 48,
    paddingHorizontal: space.gutter,
  },
});

import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Divider } from './panel';
import { useColors } from './theme';
import { READABLE_WIDTH, space } from './tokens';

/** Between the line that is being typed and the footer, for the field's edge and its error. */
const FIELD_CLEARANCE = 56;

interface Props {
  isAboveTabs: boolean;
  status: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** The scroll view makes its own room for the keyboard, so only the footer is lifted, over it. */
export function ScrollingBody({ status, footer, children }: Props) {
  const colors = useColors();
  const [footerHeight, setFooterHeight] = useState(0);

  // Without a line, content that is cut off by the footer seems to run into it.
  const [viewHeight, setViewHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const hasLine = Boolean(footer) && contentHeight - viewHeight > space.gutter;

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        contentInsetAdjustmentBehavior="automatic"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.readable, styles.content]}
        onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardAvoidingView
        behavior="position"
        automaticOffset
        // The offset is measured on the native view, which would otherwise be flattened away.
        collapsable={false}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        contentContainerStyle={{
          backgroundColor: colors.background,
          borderTopWidth: 1,
          borderTopColor: hasLine ? colors.divider : colors.background,
        }}
      >
        {status}
        <Footer>{footer}</Footer>
      </KeyboardAvoidingView>
    </>
  );
}

/** For content that scrolls by itself. All of it shrinks to fit above the keyboard. */
export function FixedBody({ isAboveTabs, status, footer, children }: Props) {
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
      <View style={styles.fill}>{children}</View>
      {Boolean(footer) && !isAboveTabs && <Divider />}
      {status}
      <Footer>{footer}</Footer>
    </KeyboardAvoidingView>
  );
}

function Footer({ children }: { children: ReactNode }) {
  return children ? <View style={[styles.readable, styles.footer]}>{children}</View> : null;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  readable: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
  },
  content: { flexGrow: 1, gap: space.gutter, paddingTop: space.xs, paddingBottom: space.gutter },
  footer: { gap: space.sm, paddingTop: space.sm, paddingBottom: space.md },
});

import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from './button';
import { HStack } from './layout';
import { SheetScrollView } from './sheet-scroll-view';
import { SheetWindow, type SheetWindowProps } from './sheet-window';
import { Text } from './text';
import { makeStyles, useIsWide } from './theme';
import { radius, space } from './tokens';

const RISE_DISTANCE = 48;
const DISMISS_DISTANCE = 96;
const SETTLE = { duration: 180 };

export interface SheetProps extends SheetWindowProps {
  footer?: ReactNode;
  /** False where the content scrolls by itself. */
  scroll?: boolean;
}

/**
 * Open for as long as it is rendered. To open one sheet over another, render it among the first
 * one's children: iOS presents only one sheet from each parent.
 */
export function Sheet(props: SheetProps) {
  return (
    <SheetWindow {...props}>
      <SheetPanel {...props} />
    </SheetWindow>
  );
}

function SheetPanel({ title, onClose, footer, scroll = true, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();

  const offset = useSharedValue(RISE_DISTANCE);
  const followOffset = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const swipe = usePanGesture({
    activeOffsetY: 10,
    onUpdate: ({ translationY }) => offset.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      offset.set(withTiming(0, SETTLE));
    },
  });
  useEffect(() => offset.set(withTiming(0, SETTLE)), [offset]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.stage, isWide && styles.wideStage, { paddingTop: insets.top + space.xl }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          isWide ? styles.wideSheet : { paddingBottom: insets.bottom },
          followOffset,
        ]}
      >
        <GestureDetector gesture={swipe}>
          <View collapsable={false}>
            <View style={styles.grabber} />
            <HStack spread style={styles.header}>
              <Text role="heading" variant="title" numberOfLines={3}>
                {title}
              </Text>
              <IconButton label="Close" icon={X} onPress={onClose} />
            </HStack>
          </View>
        </GestureDetector>
        {scroll ? <SheetScrollView>{children}</SheetScrollView> : children}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  wideStage: { justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.raised,
  },
  wideSheet: { marginBottom: space.xl, borderRadius: radius.sheet },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  header: { paddingLeft: space.lg, paddingRight: space.sm, paddingVertical: space.xs },
  footer: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.gutter },
}));

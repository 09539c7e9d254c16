import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../ui/button';
import { HStack, VStack } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { makeStyles } from '../../ui/theme';
import { radius, space, TOUCH_TARGET, type Tone } from '../../ui/tokens';

export function BriefProgress({
  step,
  stepCount,
  onBack,
}: {
  step: number;
  stepCount: number;
  onBack?: () => void;
}) {
  const styles = useStyles();

  return (
    <View style={styles.inset}>
      <HStack spread style={styles.count}>
        <Text variant="callout" color="textSecondary" tabular>
          Step {step} of {stepCount}
        </Text>
        {onBack && <Button label="Previous" variant="plain" small onPress={onBack} />}
      </HStack>
      <HStack style={styles.track}>
        <View style={[styles.passed, { flex: step }]} />
        <View style={{ flex: stepCount - step }} />
      </HStack>
    </View>
  );
}

export function StepHeading({
  label,
  tone,
  title,
  children,
}: {
  label: string;
  tone: Tone;
  title: string;
  children?: ReactNode;
}) {
  const styles = useStyles();

  return (
    <VStack aria-live="polite" gap="md" style={[styles.inset, styles.heading]}>
      <HStack>
        <Tag label={label} tone={tone} pill />
      </HStack>
      <Text role="heading" aria-level={2} variant="largeTitle">
        {title}
      </Text>
      {children}
    </VStack>
  );
}

const useStyles = makeStyles((colors) => ({
  inset: { paddingHorizontal: space.xs },
  count: { minHeight: TOUCH_TARGET },
  track: { borderRadius: radius.round, backgroundColor: colors.divider },
  passed: { height: 6, borderRadius: radius.round, backgroundColor: colors.accent },
  heading: { paddingTop: space.gutter, paddingBottom: space.sm },
}));

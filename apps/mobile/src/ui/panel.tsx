import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { HStack, VStack } from './layout';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, space, type ColorName } from './tokens';

/** The rounded surface that content sits on. */
export function Panel({ padded, style, ...props }: ViewProps & { padded?: boolean }) {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[styles.sides, styles.top, styles.bottom, padded && styles.padded, style]}
    />
  );
}

export function Divider({ inset }: { inset?: boolean }) {
  const styles = useStyles();
  return <View style={[styles.divider, inset && styles.inset]} />;
}

/** A panel of a few rows, with a line between each two. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Panel>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider inset />}
          {child}
        </Fragment>
      ))}
    </Panel>
  );
}

/** One row of a long list, drawn so that the rows together look like a `RowGroup`. */
export function PanelSlice({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}) {
  const styles = useStyles();

  return (
    <View style={[styles.sides, isFirst && styles.top, isLast && styles.bottom]}>
      {!isFirst && <Divider inset />}
      {children}
    </View>
  );
}

interface HeadingProps {
  title: string;
  color?: ColorName;
  /** A count or total as text, or a control. */
  trailing?: ReactNode;
}

export function SectionHeading({ title, color, trailing }: HeadingProps) {
  const styles = useStyles();

  return (
    <HStack spread gap="sm" style={styles.heading}>
      <Text role="heading" aria-level={2} variant="callout" weight="semibold" color={color}>
        {title}
      </Text>
      {typeof trailing === 'string' ? (
        <Text variant="callout" color="textSecondary" tabular>
          {trailing}
        </Text>
      ) : (
        trailing
      )}
    </HStack>
  );
}

export function Section({ children, ...heading }: HeadingProps & { children: ReactNode }) {
  return (
    <VStack gap="sm">
      <SectionHeading {...heading} />
      {children}
    </VStack>
  );
}

const useStyles = makeStyles((colors) => ({
  sides: {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  bottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  padded: { padding: space.gutter, gap: space.md },
  divider: { height: 1, backgroundColor: colors.divider },
  inset: { marginLeft: space.gutter },
  heading: { paddingHorizontal: space.xs },
}));

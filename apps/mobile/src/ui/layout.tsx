import { View, type ViewProps } from 'react-native';

import { space } from './tokens';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function VStack({ gap, grow, centered, style, ...props }: Props & { centered?: boolean }) {
  return (
    <View
      {...props}
      style={[
        gap && { gap: space[gap] },
        grow && { flex: 1 },
        centered && { alignItems: 'center' },
        style,
      ]}
    />
  );
}

export function HStack({
  wrap,
  spread,
  style,
  ...props
}: Props & { wrap?: boolean; spread?: boolean }) {
  return (
    <VStack
      {...props}
      centered
      style={[
        { flexDirection: 'row' },
        wrap && { flexWrap: 'wrap' },
        spread && { justifyContent: 'space-between' },
        style,
      ]}
    />
  );
}

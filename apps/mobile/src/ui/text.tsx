import { Text as NativeText, type TextProps } from 'react-native';

import { useColors } from './theme';
import { typeScale, type ColorName } from './tokens';

const WEIGHTS = { regular: '400', medium: '500', semibold: '600', bold: '700' } as const;

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  weight?: keyof typeof WEIGHTS;
  /** Digits of one width, for time and money. */
  tabular?: boolean;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  tabular,
  centered,
  style,
  ...props
}: Props) {
  const colors = useColors();

  return (
    <NativeText
      {...props}
      style={[
        typeScale[variant],
        // Without a least width, a browser lets one long word push the text out of its row.
        { color: colors[color], flexShrink: tabular ? 0 : 1, minWidth: 0 },
        weight && { fontWeight: WEIGHTS[weight] },
        tabular && { fontVariant: ['tabular-nums'] },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}

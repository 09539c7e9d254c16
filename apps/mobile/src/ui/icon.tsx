import type { LucideIcon } from 'lucide-react-native';

import { useColors } from './theme';
import type { ColorName } from './tokens';

export type { LucideIcon as Glyph };

/** Decoration only: the control around it carries the label. */
export function Icon({
  glyph: Glyph,
  color = 'text',
  size = 20,
  filled,
}: {
  glyph: LucideIcon;
  color?: ColorName;
  size?: number;
  filled?: boolean;
}) {
  const value = useColors()[color];
  return (
    <Glyph
      aria-hidden
      color={value}
      size={size}
      fill={filled ? value : 'none'}
      style={{ flexShrink: 0 }}
    />
  );
}

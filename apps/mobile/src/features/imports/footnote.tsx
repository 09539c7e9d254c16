import type { ReactNode } from 'react';

import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';

export function Footnote({ children }: { children: ReactNode }) {
  return (
    <Text variant="callout" color="textMuted" style={{ paddingHorizontal: space.xs }}>
      {children}
    </Text>
  );
}

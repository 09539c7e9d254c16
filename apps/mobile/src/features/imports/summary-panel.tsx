import type { ImportSource } from '@focus/domain';
import type { ReactNode } from 'react';

import { HStack, VStack } from '../../ui/layout';
import { RowGroup } from '../../ui/panel';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { SOURCE_NAMES } from './wording';

/** What a file holds at a glance. Further facts go in as rows. */
export function SummaryPanel({
  source,
  name,
  figure,
  detail,
  children,
}: {
  source: ImportSource;
  name: string;
  figure: string;
  detail: string;
  children: ReactNode;
}) {
  return (
    <RowGroup>
      <VStack gap="xs" style={{ padding: space.gutter }}>
        <HStack spread gap="sm">
          <Text variant="callout" weight="semibold" numberOfLines={1}>
            {name}
          </Text>
          <Tag pill tone="info" label={SOURCE_NAMES[source]} />
        </HStack>
        <Text role="heading" aria-level={2} variant="amount" tabular>
          {figure}
        </Text>
        <Text variant="callout" color="textSecondary" numberOfLines={3}>
          {detail}
        </Text>
      </VStack>
      {children}
    </RowGroup>
  );
}

import type { ProjectTime } from '@focus/client';
import { formatDuration } from '@focus/domain';
import { StyleSheet, View } from 'react-native';

import { HStack, VStack } from '../../ui/layout';
import { Panel } from '../../ui/panel';
import { ProjectDot } from '../../ui/tag';
import { Text } from '../../ui/text';
import { useScheme } from '../../ui/use-scheme';
import { projectColorIn, radius } from '../../ui/tokens';

export function YesterdayTime({ projects }: { projects: ProjectTime[] }) {
  const scheme = useScheme();

  if (projects.length === 0) {
    return (
      <Panel padded>
        <Text variant="callout" color="textSecondary">
          You logged no time yesterday.
        </Text>
      </Panel>
    );
  }

  return (
    <Panel padded>
      <HStack style={styles.bar}>
        {projects.map(({ projectId, color, totalSec }) => (
          <View
            key={projectId}
            style={[
              styles.share,
              { flexGrow: totalSec, backgroundColor: projectColorIn(scheme, color) },
            ]}
          />
        ))}
      </HStack>
      <VStack gap="xs">
        {projects.map(({ projectId, projectName, color, totalSec }) => (
          <HStack key={projectId} accessible gap="sm">
            <ProjectDot color={color} />
            <Text variant="callout" color="textSecondary" numberOfLines={1} style={styles.name}>
              {projectName}
            </Text>
            <Text variant="callout" weight="medium" tabular>
              {formatDuration(totalSec)}
            </Text>
          </HStack>
        ))}
      </VStack>
    </Panel>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 3 },
  share: { height: 8, minWidth: 4, borderRadius: radius.round },
  name: { flexGrow: 1 },
});

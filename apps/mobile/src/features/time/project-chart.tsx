import type { ProjectTime } from '@focus/client';
import { formatDuration } from '@focus/domain';
import { useEffect, useMemo, useState, type ComponentType } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAdapters } from '../../data/app-context';
import { Button } from '../../ui/button';
import { HStack } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { ProjectBarsProps } from './project-bars';

const ROW_HEIGHT = 32;
const SHOWN_AT_FIRST = 6;

/** Names and totals are text, which follows the system's size and is what a screen reader hears. */
export function ProjectChart({ projects }: { projects: ProjectTime[] }) {
  const rowHeight = ROW_HEIGHT * useWindowDimensions().fontScale;
  const [width, setWidth] = useState(0);
  const [showsAll, setShowsAll] = useState(false);
  const shown = useMemo(
    () => (showsAll ? projects : projects.slice(0, SHOWN_AT_FIRST)),
    [projects, showsAll],
  );
  const spoken = projects.map((each) => `${each.projectName}, ${formatDuration(each.totalSec)}`);

  return (
    <View>
      <HStack accessible role="img" aria-label={`Time by project: ${spoken.join('; ')}`} gap="md">
        <View style={styles.names}>
          {shown.map(({ projectId, projectName }) => (
            <HStack key={projectId} style={{ height: rowHeight }}>
              <Text variant="callout" color="textSecondary" numberOfLines={1}>
                {projectName}
              </Text>
            </HStack>
          ))}
        </View>

        <View
          style={styles.bars}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && <LoadedBars projects={shown} width={width} rowHeight={rowHeight} />}
        </View>

        <View style={styles.totals}>
          {shown.map(({ projectId, totalSec }) => (
            <HStack key={projectId} style={{ height: rowHeight }}>
              <Text variant="callout" weight="medium" tabular>
                {formatDuration(totalSec)}
              </Text>
            </HStack>
          ))}
        </View>
      </HStack>

      {projects.length > SHOWN_AT_FIRST && (
        <Button
          label={showsAll ? 'Show fewer projects' : `Show all ${projects.length} projects`}
          variant="plain"
          small
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </View>
  );
}

/** The chart library is large, so it loads only here. If it fails to, the figures stand alone. */
function LoadedBars(props: ProjectBarsProps) {
  const { reportError } = useAdapters().device;
  const [loaded, setLoaded] = useState<{ ProjectBars: ComponentType<ProjectBarsProps> }>();

  useEffect(() => {
    import('./project-bars').then(setLoaded, reportError);
  }, [reportError]);

  return loaded && <loaded.ProjectBars {...props} />;
}

const styles = StyleSheet.create({
  names: { maxWidth: '40%' },
  bars: { flex: 1, alignSelf: 'stretch', overflow: 'hidden', pointerEvents: 'none' },
  totals: { alignItems: 'flex-end' },
});

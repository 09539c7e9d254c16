import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import type { LaunchedApp } from '../../data/app-context';
import { AppProvider } from '../../shell/app-provider';
import { Button } from '../../ui/button';
import { FullPage } from '../../ui/full-page';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { WidgetProjects } from './widget-projects';

/** Android shows this in a window of its own, outside the app's navigators. */
export function renderWidgetSetup(app: LaunchedApp, onDone: () => void) {
  return (
    <SafeAreaProvider>
      <AppProvider app={app}>
        <FullPage>
          <SafeAreaView style={styles.page}>
            <Text role="heading" variant="title">
              Calendar widget
            </Text>
            <ScrollView>
              <WidgetProjects />
            </ScrollView>
            <Button label="Done" onPress={onDone} />
          </SafeAreaView>
        </FullPage>
      </AppProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, gap: space.gutter, padding: space.gutter } });

import Info from 'lucide-react-native/icons/info';
import { Platform } from 'react-native';

import { Banner } from '../../ui/banner';
import { Screen } from '../../ui/screen';
import { useHasWidget } from './use-has-widget';
import { WidgetProjects } from './widget-projects';

const HOW_TO_ADD = Platform.select({
  ios: 'To add the widget, touch and hold your Home Screen, tap Edit and then Add Widget, and choose this app.',
  android: 'To add the widget, touch and hold your home screen, tap Widgets, and choose this app.',
  default: 'The widget is part of the app for Android and iOS. Set it up there.',
});

export function WidgetScreen() {
  const hasWidget = useHasWidget();

  return (
    <Screen title="Calendar widget">
      <Banner tone="info" icon={Info} message={HOW_TO_ADD} />
      {hasWidget && <WidgetProjects />}
    </Screen>
  );
}

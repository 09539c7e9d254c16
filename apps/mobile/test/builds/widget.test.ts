import { describe, expect, test } from 'vitest';

import { WIDGET_NAME } from '../../src/platform/widget/types.ts';
import { readGenerated } from './expo.mts';

describe('Android', () => {
  const manifest = readGenerated('android/app/src/main/AndroidManifest.xml');
  const provider = readGenerated('android/app/src/main/res/xml/widgetprovider_calendarwidget.xml');

  test('the manifest has the widget that the app draws', () => {
    expect(manifest).toContain(`<receiver android:name=".widget.${WIDGET_NAME}"`);
  });

  test('the widget updates every half hour', () => {
    expect(provider).toContain('android:updatePeriodMillis="1800000"');
  });

  test('adding the widget opens its configuration screen', () => {
    expect(provider).toMatch(/android:configure="[\w.]+\.WidgetConfigurationActivity"/);
    expect(manifest).toContain('android.appwidget.action.APPWIDGET_CONFIGURE');
  });
});

describe('iOS', () => {
  test('the extension has the widget that the app draws, in two sizes', () => {
    expect(readGenerated('ios/ExpoWidgetsTarget/index.swift')).toContain(`${WIDGET_NAME}()`);
    expect(readGenerated(`ios/ExpoWidgetsTarget/${WIDGET_NAME}.swift`)).toContain(
      '.supportedFamilies([.systemMedium, .systemLarge])',
    );
  });

  test.each([
    'ios/FocusTimerInvoicing/FocusTimerInvoicing.entitlements',
    'ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements',
  ])('%s has the app group that carries pages and ticks', (file) => {
    expect(readGenerated(file)).toContain('<string>group.com.example.focustimerinvoicing</string>');
  });
});

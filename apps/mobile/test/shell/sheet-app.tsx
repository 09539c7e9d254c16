import { render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Toasts } from '../../src/ui/toasts';

function App({ children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        {children}
        <Toasts />
      </SafeAreaInsetsContext>
    </GestureHandlerRootView>
  );
}

/** With only as much of the app around it as a sheet needs. */
export const showInApp = (sheet) => render(sheet, { wrapper: App });

export const modals = () => screen.container.queryAll((node) => node.type === 'Modal');

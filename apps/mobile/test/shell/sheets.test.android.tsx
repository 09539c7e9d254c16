import { screen, within } from '@testing-library/react-native';
import { toast } from 'sonner-native';

import { Sheet } from '../../src/ui/sheet';
import { showError } from '../../src/ui/toasts';
import { modals, showInApp } from './sheet-app';

afterEach(() => void toast.dismiss());

test("a toast shows in the open sheet's window", async () => {
  await showInApp(<Sheet title="Filter" onClose={() => {}} />);

  showError('Not allowed');

  expect(await within(modals()[0]).findByText('Not allowed')).toBeOnTheScreen();
});

test('a toast stays when the sheet closes', async () => {
  await showInApp(<Sheet title="Filter" onClose={() => {}} />);
  showError('Offline');
  await screen.findByText('Offline');

  await screen.rerender(<></>);

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});

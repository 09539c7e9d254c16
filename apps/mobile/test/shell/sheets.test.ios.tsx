import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { FormSheet } from '../../src/ui/discard-guard';
import { Sheet } from '../../src/ui/sheet';
import { TextField } from '../../src/ui/text-field';
import { press } from '../user';
import { modals, showInApp } from './sheet-app';

test('the question whose answer closes a sheet is not a second modal', async () => {
  await showInApp(<FormSheet title="New board" isDirty onClose={() => {}} />);

  await press('Close');

  await screen.findByText('Discard changes?');
  expect(modals()).toHaveLength(1);
});

test('a sheet that an overlay opens is not a modal, which would lie under it', async () => {
  await showInApp(
    <Sheet title="When did you finish?" overlay onClose={() => {}}>
      <Sheet title="Day" onClose={() => {}} />
    </Sheet>,
  );

  await screen.findByText('Day');
  expect(modals()).toEqual([]);
});

test("VoiceOver's escape gesture closes a sheet", async () => {
  const onClose = jest.fn();
  await showInApp(<Sheet title="Filter" onClose={onClose} />);
  const [panel] = screen.container.queryAll((node) => 'onAccessibilityEscape' in node.props);

  await fireEvent(panel, 'accessibilityEscape');

  expect(onClose).toHaveBeenCalled();
});

test("VoiceOver is told of a field's error", async () => {
  await showInApp(<TextField label="Board name" error="Enter a name" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name');
});

import { toast } from 'burnt';
import { AccessibilityInfo, Platform } from 'react-native';

import { showNativeToast } from './showNativeToast';

jest.mock('burnt', () => ({ toast: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['success', 'done'],
  ['error', 'error'],
])('shows the kind %s with the preset %s', (kind, preset) => {
  showNativeToast({ title: 'Title', kind });

  expect(toast).toHaveBeenCalledWith(expect.objectContaining({ title: 'Title', preset }));
});

test('omits the icon to make room for a long title', () => {
  showNativeToast({ title: 'Could not restore. Nothing was changed.', kind: 'error' });

  expect(toast).toHaveBeenCalledWith(expect.objectContaining({ preset: 'none' }));
});

test('announces the title to VoiceOver', () => {
  showNativeToast({ title: 'Note saved', kind: 'success' });

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Note saved', {
    queue: true,
  });
});

test("gives an error Android's long duration", () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  showNativeToast({ title: 'Title', kind: 'error' });

  platform.restore();
  expect(jest.mocked(toast).mock.lastCall[0].duration * 1000).toBe(1);
});

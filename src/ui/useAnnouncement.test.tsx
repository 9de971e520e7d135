import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useAnnouncement } from './useAnnouncement';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

test('does not announce the initial message', async () => {
  await renderHook(useAnnouncement, { initialProps: 'March 2026' });

  expect(announce).not.toHaveBeenCalled();
});

test('announces a changed message', async () => {
  const { rerender } = await renderHook(useAnnouncement, { initialProps: 'March 2026' });

  await rerender('April 2026');

  expect(announce.mock.calls).toEqual([['April 2026']]);
});

test('does not announce the removal of a message', async () => {
  const { rerender } = await renderHook(useAnnouncement, { initialProps: 'Enter a name' });

  await rerender(null);

  expect(announce).not.toHaveBeenCalled();
});

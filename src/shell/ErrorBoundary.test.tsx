import { render, screen, userEvent } from '@testing-library/react-native';

import { Text } from '../ui/Text';
import { ErrorBoundary } from './ErrorBoundary';

let shouldThrow;

function Child() {
  if (shouldThrow) throw new Error('Injected render failure');
  return <Text>Content</Text>;
}

beforeEach(async () => {
  shouldThrow = true;
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
});

afterEach(() => jest.mocked(console.error).mockRestore());

test('replaces a failed screen with a message', () => {
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('renders the screen again on Retry', async () => {
  shouldThrow = false;

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});

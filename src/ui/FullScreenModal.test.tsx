import { fireEvent, render, screen } from '@testing-library/react-native';

import { FullScreenModal } from './FullScreenModal';
import { useBackButton } from './useBackButton';

function Step({ onBack }) {
  useBackButton(onBack);
  return null;
}

const pressBackButton = () => fireEvent(screen.getByLabelText('Picker'), 'requestClose');

test('passes the back button to a child that handles it', async () => {
  const onBack = jest.fn();
  const onClose = jest.fn();
  await render(
    <FullScreenModal label="Picker" onClose={onClose}>
      <Step onBack={onBack} />
    </FullScreenModal>,
  );

  await pressBackButton();

  expect(onBack).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();
});

test('closes on the back button once that child is gone', async () => {
  const onClose = jest.fn();
  await render(
    <FullScreenModal label="Picker" onClose={onClose}>
      <Step onBack={jest.fn()} />
    </FullScreenModal>,
  );
  await screen.rerender(<FullScreenModal label="Picker" onClose={onClose} />);

  await pressBackButton();

  expect(onClose).toHaveBeenCalledTimes(1);
});

import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { RootErrorBoundary } from '../../../src/components/navigation/RootErrorBoundary';

it('offers a retry without any provider', async () => {
  const retry = jest.fn();
  await renderAsync(<RootErrorBoundary error={new Error('Render failed')} retry={retry} />);

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(retry).toHaveBeenCalledTimes(1);
});

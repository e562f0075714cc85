import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ToastHost } from '../../../src/components/ui/ToastHost';
import { showToast } from '../../../src/utils/toast';

jest.useFakeTimers();

const undoAction = { label: 'Undo', onPress: jest.fn() };

async function renderToast(options) {
  render(<ToastHost />);
  await act(async () => showToast('Recipe deleted', options));
}

it('runs the action and hides the toast', async () => {
  await renderToast({ action: undoAction });

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(undoAction.onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Recipe deleted')).toBeNull();
});

it('hides on a press without running the action', async () => {
  await renderToast({ action: undoAction });

  fireEvent.press(screen.getByText('Recipe deleted'));

  expect(undoAction.onPress).not.toHaveBeenCalled();
  expect(screen.queryByText('Recipe deleted')).toBeNull();
});

it.each([
  ['hides a plain toast', {}, 0],
  ['still shows a toast with an action', { action: undoAction }, 1],
  ['still shows an error', { tone: 'error' }, 1],
])('%s after five seconds', async (_behavior, options, expectedCount) => {
  await renderToast(options);

  act(() => jest.advanceTimersByTime(5000));

  expect(screen.queryAllByText('Recipe deleted')).toHaveLength(expectedCount);
});

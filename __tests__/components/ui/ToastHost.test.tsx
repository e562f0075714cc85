import { router, Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { ToastHost } from '../../../src/components/ui/ToastHost';
import { showToast } from '../../../src/utils/toast';

const undoAction = { label: 'Undo', onPress: jest.fn() };

async function renderToast(options) {
  renderRouter({
    _layout: () => (
      <>
        <Stack />
        <ToastHost />
      </>
    ),
    index: () => null,
    menu: () => null,
  });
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

it.each([
  ['keeps a new toast', 0, 1],
  ['hides an old toast', 3000, 0],
])('%s on navigation', async (_behavior, ageMs, expectedCount) => {
  await renderToast({ action: undoAction });
  act(() => jest.advanceTimersByTime(ageMs));

  act(() => router.navigate('/menu'));

  expect(screen.queryAllByText('Recipe deleted')).toHaveLength(expectedCount);
});

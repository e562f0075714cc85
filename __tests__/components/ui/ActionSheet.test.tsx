import { router, Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';
import { ActionSheet, SheetProvider, Text } from '../../../src/components/ui';

const onClose = jest.fn();
const onDelete = jest.fn();

async function renderSheet(isOpen) {
  const actions = [{ label: 'Delete', onPress: onDelete }];
  renderRouter({
    _layout: () => (
      <SheetProvider>
        <Stack />
      </SheetProvider>
    ),
    index: () => (
      <ActionSheet title="Pancakes" isOpen={isOpen} onClose={onClose} actions={actions} />
    ),
    timers: () => <Text>Timers</Text>,
  });
  // Icons load their font asynchronously.
  await act(() => Promise.resolve());
}

it('renders nothing while closed', async () => {
  await renderSheet(false);

  expect(screen.queryByText('Delete')).toBeNull();
});

it('closes and runs the pressed action', async () => {
  await renderSheet(true);

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onDelete).toHaveBeenCalledTimes(1);
});

it('closes on the hardware back button without navigating', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderSheet(true);
  const [, handleBackPress] = addEventListener.mock.lastCall;

  const isEventConsumed = handleBackPress();

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(isEventConsumed).toBe(true);
});

it('does not cover a screen that is pushed while it is open', async () => {
  await renderSheet(true);

  act(() => router.push('/timers'));

  expect(screen.getByText('Timers')).toBeOnTheScreen();
  expect(screen.queryByText('Delete')).toBeNull();
});

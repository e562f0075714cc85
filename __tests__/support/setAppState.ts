import { act } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';
import { flushAsyncWork } from './renderApp';

/** Emits a `change` event to the listeners of the mocked `AppState` that are still subscribed. */
export async function setAppState(status: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    ([eventName], index) =>
      eventName === 'change' && results[index].value.remove.mock.calls.length === 0
  );
  AppState.currentState = status;
  act(() => activeCalls.forEach(([, listener]) => listener(status)));
  await flushAsyncWork();
}

beforeEach(() => {
  AppState.currentState = 'active';
});

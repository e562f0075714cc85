import { act } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';
import { flushAsyncWork } from './renderApp';

/** Moves the app to the foreground or the background. */
export async function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
  act(() => {
    for (const [eventName, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (eventName === 'change') listener(status);
    }
  });
  await flushAsyncWork();
}

import { fireEvent, screen } from 'expo-router/testing-library';
import { flushAsyncWork } from './renderApp';

/** Replaces the text of the input named `label`, and waits for its validation. */
export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushAsyncWork();
}

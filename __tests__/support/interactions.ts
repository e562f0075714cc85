import { fireEvent, screen } from 'expo-router/testing-library';
import { flushAsyncWork } from './renderApp';

/** Presses the element and waits for the queries and requests that the press starts. */
export async function pressElement(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushAsyncWork();
}

export function pressButton(name: string | RegExp) {
  return pressElement('button', name);
}

/** Replaces the text of the input named `label`, and waits for its validation. */
export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushAsyncWork();
}

import { useKeepAwake } from 'expo-keep-awake';
import { act, screen } from 'expo-router/testing-library';
import { listDraftSummaries, loadDraft } from '../../../src/services/database/draftRepository';
import { loadSetting, saveSetting } from '../../../src/services/database/settingsRepository';
import { PANCAKE_TRANSCRIPT } from '../../support/draftFactories';
import { pressButton } from '../../support/interactions';
import { flushAsyncWork, renderApp } from '../../support/renderApp';
import { setAppState } from '../../support/setAppState';

jest.mock('expo-keep-awake');

const WORD_INTERVAL_MS = 100;

function renderDictate(speechState = {}) {
  return renderApp({
    url: '/dictate',
    prepare: ({ services }) =>
      services.speechRecognizer.store.setState({
        transcript: PANCAKE_TRANSCRIPT,
        wordIntervalMs: WORD_INTERVAL_MS,
        ...speechState,
      }),
  });
}

async function recordWords(wordCount: number) {
  await pressButton(/^(Start|Continue) recording$/);
  act(() => jest.advanceTimersByTime(wordCount * WORD_INTERVAL_MS));
  await flushAsyncWork();
}

it('builds the card while the user speaks', async () => {
  await renderDictate();

  await recordWords(4);

  expect(screen.getByRole('heading', { name: 'Pancakes' })).toBeOnTheScreen();
  expect(screen.getByText('2 cups')).toBeOnTheScreen();
  expect(screen.getByText('Pancakes. Two cups flour,')).toBeOnTheScreen();
});

it('continues after a pause and opens Review with every word', async () => {
  await renderDictate();
  await recordWords(4);
  await pressButton('Pause');

  await recordWords(8);
  await pressButton('Stop and review');

  expect(await screen.findByTestId('transcript')).toHaveTextContent(PANCAKE_TRANSCRIPT);
});

it('stores words in a draft before they are final', async () => {
  const { database } = await renderDictate();

  await recordWords(3);

  expect(await listDraftSummaries(database)).toMatchObject([{ excerpt: 'Pancakes. Two cups' }]);
});

it('deletes the draft after a confirmed Discard', async () => {
  const { database } = await renderDictate();
  await recordWords(3);
  await pressButton('Pause');

  await pressButton('Discard');

  expect(await listDraftSummaries(database)).toEqual([]);
});

it('keeps recording after a double tap on the record button', async () => {
  await renderDictate();

  await pressButton('Start recording');
  await pressButton('Stop and review');

  expect(screen.getByText('Listening')).toBeOnTheScreen();
});

it('stays open if nothing was heard', async () => {
  await renderDictate({ wordIntervalMs: 60_000 });
  await pressButton('Start recording');
  act(() => jest.advanceTimersByTime(1000));

  await pressButton('Stop and review');

  expect(screen.getByText(/Nothing was heard/)).toBeOnTheScreen();
  expect(screen).toHavePathname('/dictate');
});

it('does not open Review if the user closes Dictate while the recognizer finishes', async () => {
  const { services } = await renderDictate();
  const { startSession } = services.speechRecognizer;
  jest.spyOn(services.speechRecognizer, 'startSession').mockImplementation((options) => {
    const { stop } = startSession(options);
    return { stop: () => new Promise((resolve) => setTimeout(resolve, 1000)).then(stop) };
  });
  await recordWords(5);

  await pressButton('Stop and review');
  await pressButton('Close');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await flushAsyncWork();

  expect(screen).toHavePathname('/');
});

it('keeps the screen awake once recording starts', async () => {
  await renderDictate();
  expect(useKeepAwake).not.toHaveBeenCalled();

  await recordWords(1);

  expect(useKeepAwake).toHaveBeenCalled();
});

it('pauses when the app moves to the background', async () => {
  await renderDictate();
  await recordWords(3);

  await setAppState('background');
  await setAppState('active');

  expect(screen.getByText('Paused')).toBeOnTheScreen();
});

it('explains an interruption and keeps the transcript', async () => {
  const { services } = await renderDictate();
  await recordWords(3);

  act(() => services.speechRecognizer.failSession('interrupted'));

  expect(screen.getByText(/A call or an alarm paused the recording/)).toBeOnTheScreen();
  expect(screen.getByTestId('live-transcript')).toHaveTextContent('Pancakes. Two cups');
});

it('stops at the transcript limit with a notice', async () => {
  const { database } = await renderDictate({ transcript: `${'a'.repeat(7000)} `.repeat(5) });

  await recordWords(5);

  const [{ id }] = await listDraftSummaries(database);
  expect((await loadDraft(database, id)).transcript).toHaveLength(20_000);
  expect(screen.getByText(/holds 20,000 characters/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue recording' })).toBeDisabled();
});

it('stores the selected language', async () => {
  const { database } = await renderDictate();

  await pressButton('Language: English (US)');
  await pressButton('German (Germany)');

  expect(await loadSetting(database, 'dictationLanguage')).toBe('de-DE');
});

it('opens with the stored language', async () => {
  await renderApp({
    url: '/dictate',
    prepare: ({ database }) => saveSetting(database, 'dictationLanguage', 'it-IT'),
  });

  expect(screen.getByRole('button', { name: 'Language: Italian (Italy)' })).toBeOnTheScreen();
});

it('offers Settings if the microphone is denied', async () => {
  const { services } = await renderDictate({ permission: 'denied' });

  await pressButton('Open Settings');

  expect(services.systemSettings.openAppSettings).toHaveBeenCalled();
});

it('allows recording on return from Settings with the permission', async () => {
  const { services } = await renderDictate({ permission: 'denied' });

  await setAppState('background');
  services.speechRecognizer.store.setState({ permission: 'granted' });
  await setAppState('active');

  expect(
    await screen.findByRole('button', { name: 'Start recording', disabled: false })
  ).toBeOnTheScreen();
});

it.each(['French (France)', 'Download language'])(
  'blocks recording without a model until "%s" is pressed',
  async (buttonName) => {
    await renderDictate({ installedLanguages: ['fr-FR'] });
    expect(screen.getByText('English (US) isn’t on this phone')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start recording' })).toBeDisabled();

    await pressButton(buttonName);

    expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled();
  }
);

it('shows the paywall instead of the microphone at the dictation limit', async () => {
  await renderApp({ url: '/dictate', user: { dictationCount: 20 } });

  expect(screen.getByRole('heading', { name: 'Tellspoon Pro' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start recording' })).toBeNull();
});

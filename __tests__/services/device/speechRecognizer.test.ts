import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { DeviceEventEmitter, Platform } from 'react-native';
import { speechRecognizer } from '../../../src/services/device/speechRecognizer';

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    addListener: (name, listener) =>
      require('react-native').DeviceEventEmitter.addListener(name, listener),
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    getMicrophonePermissionsAsync: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(),
    getSupportedLocales: jest.fn(async () => ({
      locales: ['de-DE', 'en-US'],
      installedLocales: ['en-US'],
    })),
    supportsOnDeviceRecognition: () => true,
    getAudioSessionCategoryAndOptionsIOS: () => ({ category: 'playback', categoryOptions: [] }),
    setCategoryIOS: jest.fn(),
    setAudioSessionActiveIOS: jest.fn(),
  },
}));

const nativeRecognizer = jest.mocked(ExpoSpeechRecognitionModule);
const START_EVENT = ['start'];
const END_EVENT = ['end'];
const EMPTY_FINAL_EVENT = ['result', { isFinal: true, results: [] }];

function buildInterim(transcript, confidence = 0) {
  return ['result', { isFinal: false, results: [{ transcript, confidence }] }];
}

function buildFinal(transcript) {
  return ['result', { isFinal: true, results: [{ transcript, confidence: 0.9 }] }];
}

function buildError(error) {
  return ['error', { error }];
}

function emitEvents(...events) {
  events.forEach(([name, payload]) => DeviceEventEmitter.emit(name, payload));
}

function setPlatform(os, version = 34) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

function startSession() {
  const callbacks = { onTranscript: jest.fn(), onVolume: jest.fn(), onEnd: jest.fn() };
  const { stop } = speechRecognizer.startSession({
    language: 'en-US',
    hints: ['cumin'],
    ...callbacks,
  });
  return {
    ...callbacks,
    stop,
    getFinalText: () => callbacks.onTranscript.mock.lastCall[0].finalText,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  DeviceEventEmitter.removeAllListeners();
  jest.clearAllTimers();
});

describe('transcript', () => {
  it.each([
    {
      name: 'Android segments',
      os: 'android',
      events: [
        buildInterim('pan'),
        buildFinal('Pancakes.'),
        buildInterim('too'),
        buildFinal(' Two eggs.'),
      ],
      expected: 'Pancakes. Two eggs.',
    },
    {
      name: 'an Android stop with a client error and no final result',
      os: 'android',
      events: [buildFinal('Pancakes.'), buildInterim('two eggs'), buildError('client')],
      expected: 'Pancakes. two eggs',
    },
    {
      name: 'an Android segment that starts like the previous one',
      os: 'android',
      events: [buildFinal('Salt.'), buildInterim('Salt the'), buildFinal('Salt the water.')],
      expected: 'Salt. Salt the water.',
    },
    {
      name: 'an Android final result that formatting shortens',
      os: 'android',
      events: [
        buildInterim('three hundred and seventy five degrees fahrenheit'),
        buildFinal('375°F.'),
      ],
      expected: '375°F.',
    },
    {
      name: 'cumulative iOS 17 results',
      os: 'ios',
      events: [
        buildInterim('Pancakes'),
        buildInterim('Pancakes to'),
        buildFinal('Pancakes. Two eggs.'),
      ],
      expected: 'Pancakes. Two eggs.',
    },
    {
      name: 'an iOS 17 pause that keeps the text',
      os: 'ios',
      events: [
        buildInterim('Pancakes', 0.9),
        buildInterim('Pancakes two'),
        buildFinal('Pancakes two eggs'),
      ],
      expected: 'Pancakes two eggs',
    },
    {
      name: 'an iOS 17 reset after a scored result',
      os: 'ios',
      events: [buildInterim('Soup', 0.9), buildInterim('200'), buildFinal('200 g lentils')],
      expected: 'Soup 200 g lentils',
    },
    {
      name: 'an iOS 17 reset without a score',
      os: 'ios',
      events: [
        buildInterim('Add two cups of flour'),
        buildInterim('Add'),
        buildFinal('Add one egg'),
      ],
      expected: 'Add two cups of flour Add one egg',
    },
    {
      name: 'an iOS 17 reset followed by a revised cumulative final result',
      os: 'ios',
      events: [
        buildInterim('Add two cups of flour'),
        buildInterim('Mix'),
        buildFinal('Add 2 cups of flour. Mix.'),
      ],
      expected: 'Add 2 cups of flour. Mix.',
    },
    {
      name: 'number words that become digits',
      os: 'ios',
      events: [buildInterim('One hundred and twenty'), buildInterim('125'), buildFinal('125 g')],
      expected: '125 g',
    },
    {
      name: 'iOS 18 segments with an empty last result',
      os: 'ios',
      events: [
        buildFinal('Pancakes.'),
        buildInterim(' Two'),
        buildFinal(' Two eggs.'),
        EMPTY_FINAL_EVENT,
      ],
      expected: 'Pancakes. Two eggs.',
    },
    {
      name: 'a duplicate final result',
      os: 'ios',
      events: [buildFinal('Pancakes.'), buildFinal(' Two eggs'), buildFinal(' Two eggs.')],
      expected: 'Pancakes. Two eggs',
    },
    {
      name: 'a phrase that is spoken twice',
      os: 'ios',
      events: [buildFinal('Stir.'), buildInterim(' Stir'), buildFinal(' Stir.')],
      expected: 'Stir. Stir.',
    },
    {
      name: 'similar consecutive segments',
      os: 'ios',
      events: [
        buildFinal('Add a cup of flour.'),
        buildInterim(' Add'),
        buildInterim(' Add a cup of'),
        buildFinal(' Add a cup of milk.'),
      ],
      expected: 'Add a cup of flour. Add a cup of milk.',
    },
    {
      name: 'similar consecutive segments with few interim results',
      os: 'ios',
      events: [
        buildFinal('Add a cup of flour.'),
        buildInterim(' Add'),
        buildFinal(' Add a cup of milk.'),
      ],
      expected: 'Add a cup of flour. Add a cup of milk.',
    },
    {
      name: 'results that repeat a final prefix',
      os: 'ios',
      events: [
        buildFinal('Pancakes.'),
        buildInterim(' Pancakes. Two'),
        buildFinal(' Pancakes. Two eggs.'),
      ],
      expected: 'Pancakes. Two eggs.',
    },
    {
      name: 'Japanese results that repeat a final prefix',
      os: 'ios',
      events: [buildFinal('味噌汁'), buildInterim(' 味噌汁水'), buildFinal(' 味噌汁。水を沸かす')],
      expected: '味噌汁。水を沸かす',
    },
  ])('has every word once after $name', ({ os, events, expected }) => {
    setPlatform(os);
    const session = startSession();

    emitEvents(START_EVENT, ...events.slice(0, -1));
    session.stop();
    emitEvents(events.at(-1), END_EVENT);

    expect(session.getFinalText()).toBe(expected);
    expect(session.onEnd.mock.calls).toEqual([[null]]);
  });

  it('continues in one new task after a silence ends the first', () => {
    const session = startSession();

    emitEvents(
      START_EVENT,
      buildInterim('Pancakes'),
      buildError('no-speech'),
      END_EVENT,
      END_EVENT
    );
    jest.runOnlyPendingTimers();
    emitEvents(START_EVENT, buildFinal('Two eggs.'));

    expect(nativeRecognizer.start).toHaveBeenCalledTimes(2);
    expect(session.getFinalText()).toBe('Pancakes Two eggs.');
  });

  it.each([
    ['interrupted', 'interrupted'],
    ['audio-capture', 'microphoneUnavailable'],
    ['service-not-allowed', 'modelUnavailable'],
    ['not-allowed', 'permissionDenied'],
  ])('keeps the pending words when %s ends the session', (errorCode, expectedFailure) => {
    const session = startSession();

    emitEvents(START_EVENT, buildInterim('Two eggs'), buildError(errorCode), END_EVENT);
    jest.runAllTimers();

    expect(session.getFinalText()).toBe('Two eggs');
    expect(session.onEnd.mock.calls).toEqual([[expectedFailure]]);
  });
});

describe('session', () => {
  it('requires on-device recognition and records no file', () => {
    startSession();

    const [options] = nativeRecognizer.start.mock.lastCall;
    expect(options).toMatchObject({ lang: 'en-US', requiresOnDeviceRecognition: true });
    expect(options).not.toHaveProperty('recordingOptions');
  });

  it('ends after five restarts without speech', () => {
    const session = startSession();

    for (let taskCount = 0; taskCount < 10; taskCount += 1) {
      emitEvents(START_EVENT, buildError('no-speech'), END_EVENT);
      jest.runOnlyPendingTimers();
    }

    expect(nativeRecognizer.start).toHaveBeenCalledTimes(6);
    expect(session.onEnd.mock.calls).toEqual([['noSpeech']]);
  });

  it.each([
    ['no-speech', 3],
    ['busy', 2],
  ])('backs off only after a failure: %s starts %i tasks in 300 ms', (errorCode, expectedCount) => {
    startSession();

    for (let taskCount = 0; taskCount < 2; taskCount += 1) {
      emitEvents(START_EVENT, buildError(errorCode), END_EVENT);
      jest.advanceTimersByTime(150);
    }

    expect(nativeRecognizer.start).toHaveBeenCalledTimes(expectedCount);
  });

  it('defers a stop until the task has started', () => {
    startSession().stop();
    expect(nativeRecognizer.stop).not.toHaveBeenCalled();

    emitEvents(START_EVENT);

    expect(nativeRecognizer.stop).toHaveBeenCalledTimes(1);
  });

  it('starts no task after a stop between two tasks', () => {
    const session = startSession();
    emitEvents(START_EVENT, END_EVENT);

    session.stop();
    jest.runAllTimers();

    expect(nativeRecognizer.start).toHaveBeenCalledTimes(1);
  });

  it('aborts a task that does not end after a stop', () => {
    const session = startSession();
    emitEvents(START_EVENT, buildInterim('Two eggs'));

    session.stop();
    jest.runAllTimers();

    expect(nativeRecognizer.abort).toHaveBeenCalledTimes(1);
    expect(session.getFinalText()).toBe('Two eggs');
  });

  it('clamps the volume to the range 0 to 1', () => {
    const session = startSession();

    emitEvents(...[-2, 5, 12].map((value) => ['volumechange', { value }]));

    expect(session.onVolume.mock.calls).toEqual([[0], [0.5], [1]]);
  });

  it('restores the iOS audio session', () => {
    setPlatform('ios');

    startSession().stop();
    emitEvents(START_EVENT, END_EVENT);

    expect(nativeRecognizer.setCategoryIOS).toHaveBeenCalledWith({
      category: 'playback',
      categoryOptions: [],
    });
  });
});

describe('availability', () => {
  it.each([
    ['ios', 18, { installed: ['en-US'], downloadable: [] }],
    ['android', 33, { installed: ['en-US'], downloadable: ['de-DE'] }],
    ['android', 32, { installed: [], downloadable: [] }],
  ])('lists the on-device languages of %s %i', async (os, version, expected) => {
    setPlatform(os, version);

    expect(await speechRecognizer.getLanguages()).toEqual(expected);
  });

  it('lists no language if the native query fails', async () => {
    setPlatform('android');
    nativeRecognizer.getSupportedLocales.mockRejectedValueOnce(new Error('error_14'));

    expect(await speechRecognizer.getLanguages()).toEqual({ installed: [], downloadable: [] });
  });

  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('maps the permission %j to %s', async (response, expected) => {
    nativeRecognizer.getMicrophonePermissionsAsync.mockResolvedValueOnce(response);

    expect(await speechRecognizer.getPermission()).toBe(expected);
  });
});

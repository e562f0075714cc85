import {
  ExpoSpeechRecognitionModule as nativeRecognizer,
  type ExpoSpeechRecognitionErrorEvent,
  type ExpoSpeechRecognitionResultEvent,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type {
  RecognitionFailure,
  RecognitionOptions,
  RecognitionSession,
} from '../../types/speech';
import {
  applyResult,
  applyTaskEnd,
  getLiveTranscript,
  INITIAL_TRANSCRIPT_STATE,
  type TranscriptState,
} from '../speech/transcriptState';

const MAX_CONSECUTIVE_RESTARTS = 5;
const RESTART_DELAY_MS = 150;
const END_TIMEOUT_MS = 3000;
const VOLUME_INTERVAL_MS = 100;
const MAX_NATIVE_VOLUME = 10;

/** Any other error code restarts the task. */
const FATAL_ERRORS: Partial<Record<string, RecognitionFailure>> = {
  'not-allowed': 'permissionDenied',
  'service-not-allowed': 'modelUnavailable',
  'language-not-supported': 'modelUnavailable',
  'audio-capture': 'microphoneUnavailable',
  interrupted: 'interrupted',
  unknown: 'unknown',
};
const SILENCE_ERRORS = ['no-speech', 'speech-timeout'];

/** Runs native recognition tasks one after another, until `stop` or a failure. */
export function startRecognitionSession(options: RecognitionOptions): RecognitionSession {
  let transcript = INITIAL_TRANSCRIPT_STATE;
  let taskStatus: 'starting' | 'running' | 'ended' = 'ended';
  let isStopping = false;
  let failure: RecognitionFailure | null = null;
  let restartCause: RecognitionFailure = 'noSpeech';
  let restartCount = 0;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let resolveEnd: () => void;
  const endPromise = new Promise<void>((resolve) => (resolveEnd = resolve));

  const subscriptions = [
    nativeRecognizer.addListener('start', handleTaskStart),
    nativeRecognizer.addListener('result', handleResult),
    nativeRecognizer.addListener('error', handleError),
    nativeRecognizer.addListener('end', handleTaskEnd),
    nativeRecognizer.addListener('volumechange', ({ value }) =>
      options.onVolume(Math.min(1, Math.max(0, value / MAX_NATIVE_VOLUME)))
    ),
  ];

  function startTask(): void {
    taskStatus = 'starting';
    nativeRecognizer.start({
      lang: options.language,
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      maxAlternatives: 1,
      addsPunctuation: true,
      contextualStrings: options.hints,
      iosTaskHint: 'dictation',
      // The default mode, `measurement`, makes a ringing timer quiet.
      iosCategory: {
        category: 'playAndRecord',
        categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
        mode: 'default',
      },
      volumeChangeEventOptions: { enabled: true, intervalMillis: VOLUME_INTERVAL_MS },
    });
  }

  function setTranscript(state: TranscriptState): void {
    transcript = state;
    options.onTranscript(getLiveTranscript(state));
  }

  function handleTaskStart(): void {
    taskStatus = 'running';
    if (isStopping) nativeRecognizer.stop();
  }

  function handleResult({ results: [result], isFinal }: ExpoSpeechRecognitionResultEvent): void {
    const text = result?.transcript.trim() ?? '';
    const isIos = Platform.OS === 'ios';
    const isUtteranceEnd = isIos && (result?.confidence ?? 0) > 0;
    if (text !== '') restartCount = 0;
    setTranscript(
      applyResult(transcript, { text, isFinal, isUtteranceEnd, mayBeCumulative: isIos })
    );
  }

  function handleError({ error }: ExpoSpeechRecognitionErrorEvent): void {
    const fatalFailure = FATAL_ERRORS[error];
    if (fatalFailure) requestStop(fatalFailure);
    restartCause = SILENCE_ERRORS.includes(error) ? 'noSpeech' : 'unknown';
  }

  function handleTaskEnd(): void {
    // Android can emit `end` twice for one task.
    if (taskStatus === 'ended') return;
    taskStatus = 'ended';

    if (isStopping) {
      endSession();
    } else if (restartCount === MAX_CONSECUTIVE_RESTARTS) {
      requestStop(restartCause);
    } else {
      restartCount += 1;
      // Speech during the delay is lost, so a silence causes no backoff.
      const backoffFactor = restartCause === 'noSpeech' ? 1 : restartCount;
      timeoutId = setTimeout(startTask, RESTART_DELAY_MS * backoffFactor);
      setTranscript(applyTaskEnd(transcript));
    }
  }

  function requestStop(cause: RecognitionFailure | null): void {
    if (isStopping) return;
    isStopping = true;
    failure = cause;
    if (taskStatus === 'ended') return endSession();

    timeoutId = setTimeout(() => {
      nativeRecognizer.abort();
      handleTaskEnd();
    }, END_TIMEOUT_MS);
    // A failed task ends by itself. iOS ignores `stop` before `start`, so handleTaskStart sends it.
    if (cause === null && taskStatus === 'running') nativeRecognizer.stop();
  }

  function endSession(): void {
    clearTimeout(timeoutId);
    subscriptions.forEach((subscription) => subscription.remove());
    setTranscript(applyTaskEnd(transcript));
    options.onEnd(failure);
    resolveEnd();
  }

  startTask();
  return {
    stop() {
      requestStop(null);
      return endPromise;
    },
  };
}

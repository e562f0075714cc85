import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SpeechRecognizer } from '../../src/services/device/speechRecognizer';
import type { MicrophonePermission, RecognitionFailure } from '../../src/types/speech';
import { SAMPLE_TRANSCRIPTS } from './sampleTranscripts';

interface FakeSpeechState {
  permission: MicrophonePermission;
  installedLanguages: string[];
  /** The text to dictate. If empty, the sample of the session's language is dictated. */
  transcript: string;
  wordIntervalMs: number;
}

export interface FakeSpeechRecognizer extends SpeechRecognizer {
  store: StoreApi<FakeSpeechState>;
  /** Ends the active session with `failure`. */
  failSession(failure: RecognitionFailure): void;
}

const WORD_PATTERN = /[^\s。、]+[\s。、]*/g;
const SENTENCE_END_PATTERN = /[.!?。]\s*$/;

/** Streams a transcript word by word. After a pause, the next session continues with the rest. */
export function createFakeSpeechRecognizer(): FakeSpeechRecognizer {
  const languages = Object.keys(SAMPLE_TRANSCRIPTS);
  const store = createStore<FakeSpeechState>(() => ({
    permission: 'undetermined',
    installedLanguages: languages,
    transcript: '',
    wordIntervalMs: 180,
  }));
  let currentText = '';
  let remainingWords: string[] = [];
  let endActiveSession: ((failure: RecognitionFailure | null) => void) | null = null;

  function loadWords(language: string): void {
    const text = store.getState().transcript || (SAMPLE_TRANSCRIPTS[language] ?? '');
    if (text === currentText && remainingWords.length > 0) return;
    currentText = text;
    remainingWords = text.match(WORD_PATTERN) ?? [];
  }

  return {
    store,
    failSession: (failure) => endActiveSession?.(failure),
    getPermission: async () => store.getState().permission,

    async requestPermission() {
      if (store.getState().permission === 'undetermined') store.setState({ permission: 'granted' });
      return store.getState().permission;
    },

    async getLanguages() {
      // The Dictate screen calls this when it opens, and a new dictation starts at the first word.
      if (!endActiveSession) remainingWords = [];
      const installed = store.getState().installedLanguages;
      return { installed, downloadable: languages.filter((tag) => !installed.includes(tag)) };
    },

    async downloadLanguage(language) {
      store.setState((state) => ({ installedLanguages: [...state.installedLanguages, language] }));
    },

    startSession({ language, onTranscript, onVolume, onEnd }) {
      loadWords(language);
      let text = '';
      let finalLength = 0;

      const interval = setInterval(() => {
        const word = remainingWords.shift();
        onVolume(Math.min(1, (word?.length ?? 0) / 8));
        if (word === undefined) return;
        text += word;
        if (SENTENCE_END_PATTERN.test(word)) finalLength = text.length;
        onTranscript({
          finalText: text.slice(0, finalLength).trim(),
          interimText: text.slice(finalLength).trim(),
        });
      }, store.getState().wordIntervalMs);

      endActiveSession = (failure) => {
        endActiveSession = null;
        clearInterval(interval);
        onTranscript({ finalText: text.trim(), interimText: '' });
        onEnd(failure);
      };
      return { stop: async () => endActiveSession?.(null) };
    },
  };
}

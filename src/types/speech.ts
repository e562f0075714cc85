export type MicrophonePermission = 'granted' | 'undetermined' | 'denied';

/** BCP 47 tags, by the state of their on-device model. */
export interface SpeechLanguages {
  installed: string[];
  downloadable: string[];
}

export interface LiveTranscript {
  finalText: string;
  /** Follows `finalText`. The recognizer may still revise it. */
  interimText: string;
}

export type RecognitionFailure =
  | 'permissionDenied'
  | 'modelUnavailable'
  | 'microphoneUnavailable'
  | 'interrupted'
  | 'noSpeech'
  | 'unknown';

export interface RecognitionOptions {
  language: string;
  /** Words that the recognizer should prefer. */
  hints: string[];
  /** Receives everything recognized since the session started. */
  onTranscript(transcript: LiveTranscript): void;
  /** Receives the input level, from 0 to 1. */
  onVolume(volume: number): void;
  /** Called once, after the last `onTranscript`. `failure` is null after `stop`. */
  onEnd(failure: RecognitionFailure | null): void;
}

export interface RecognitionSession {
  /** Resolves after `onEnd`. */
  stop(): Promise<void>;
}

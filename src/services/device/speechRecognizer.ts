import type { PermissionResponse } from 'expo';
import {
  ExpoSpeechRecognitionModule as nativeRecognizer,
  type SetCategoryOptions,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type {
  MicrophonePermission,
  RecognitionOptions,
  RecognitionSession,
  SpeechLanguages,
} from '../../types/speech';
import { startRecognitionSession } from './recognitionSession';

/** On-device speech recognition. It needs only the microphone permission. */
export interface SpeechRecognizer {
  /** Resolves to `undetermined` while the system can still show its prompt. */
  getPermission(): Promise<MicrophonePermission>;
  requestPermission(): Promise<MicrophonePermission>;
  getLanguages(): Promise<SpeechLanguages>;
  /** Can resolve before the download completes: `getLanguages` reports the outcome. */
  downloadLanguage(language: string): Promise<void>;
  /** Fails with `modelUnavailable` unless `options.language` is installed. */
  startSession(options: RecognitionOptions): RecognitionSession;
}

/** Earlier versions treat on-device recognition as a preference, and may use a server. */
const MIN_ANDROID_API_LEVEL = 33;
const NO_LANGUAGES: SpeechLanguages = { installed: [], downloadable: [] };

export const speechRecognizer: SpeechRecognizer = {
  getPermission: async () => toPermission(await nativeRecognizer.getMicrophonePermissionsAsync()),

  async requestPermission() {
    // On Android, even a request for a granted permission moves the app to the background briefly.
    if ((await nativeRecognizer.getMicrophonePermissionsAsync()).granted) return 'granted';
    const { granted } = await nativeRecognizer.requestMicrophonePermissionsAsync();
    return granted ? 'granted' : 'denied';
  },

  getLanguages: () => queryLanguages().catch(() => NO_LANGUAGES),

  async downloadLanguage(language) {
    await nativeRecognizer.androidTriggerOfflineModelDownload({ locale: language });
  },

  startSession(options) {
    if (Platform.OS !== 'ios') return startRecognitionSession(options);

    const audioCategory = nativeRecognizer.getAudioSessionCategoryAndOptionsIOS();
    return startRecognitionSession({
      ...options,
      onEnd(failure) {
        restoreAudioSession(audioCategory);
        options.onEnd(failure);
      },
    });
  },
};

function toPermission({ granted, canAskAgain }: PermissionResponse): MicrophonePermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function queryLanguages(): Promise<SpeechLanguages> {
  const isAndroid = Platform.OS === 'android';
  if (isAndroid && !hasAndroidOnDeviceRecognizer()) return NO_LANGUAGES;

  const { locales, installedLocales } = await nativeRecognizer.getSupportedLocales({});
  return {
    installed: installedLocales,
    downloadable: isAndroid ? locales.filter((locale) => !installedLocales.includes(locale)) : [],
  };
}

function hasAndroidOnDeviceRecognizer(): boolean {
  return (
    Number(Platform.Version) >= MIN_ANDROID_API_LEVEL &&
    nativeRecognizer.supportsOnDeviceRecognition()
  );
}

/** The module leaves its session active, which keeps other apps' audio paused. */
function restoreAudioSession(audioCategory: SetCategoryOptions): void {
  try {
    nativeRecognizer.setCategoryIOS(audioCategory);
    nativeRecognizer.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
  } catch {
    // iOS rejects both calls while a phone call or an alarm holds the audio session.
  }
}

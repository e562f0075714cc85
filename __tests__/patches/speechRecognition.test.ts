import { readFileSync } from 'node:fs';

const IOS_RECOGNIZER = 'ios/ExpoSpeechRecognizer.swift';
const IOS_MODULE = 'ios/ExpoSpeechRecognitionModule.swift';
const ANDROID_SERVICE = 'android/src/main/java/expo/modules/speechrecognition/ExpoSpeechService.kt';

function readInstalledSource(path: string) {
  return readFileSync(`node_modules/expo-speech-recognition/${path}`, 'utf8');
}

describe('the installed expo-speech-recognition', () => {
  it('refuses to start on iOS without an on-device model', () => {
    expect(readInstalledSource(IOS_RECOGNIZER)).toContain(
      'guard let recognizer, recognizer.isAvailable, recognizer.supportsOnDeviceRecognition else'
    );
  });

  it('requires on-device recognition in every iOS request', () => {
    const assignments = readInstalledSource(IOS_RECOGNIZER).match(
      /request\.requiresOnDeviceRecognition = .*/g
    );

    expect(assignments).toEqual(['request.requiresOnDeviceRecognition = true']);
  });

  it('reports only iOS locales with an on-device model as installed', () => {
    expect(readInstalledSource(IOS_MODULE)).toMatch(
      /installedLocales = supportedLocales\.filter \{[^}]*supportsOnDeviceRecognition == true/
    );
  });

  it('creates no Android recognizer other than the on-device one', () => {
    expect(readInstalledSource(ANDROID_SERVICE)).toContain(
      'check(Build.VERSION.SDK_INT >= Build.VERSION_CODES.TIRAMISU && options.requiresOnDeviceRecognition == true)'
    );
  });

  it('writes no transcript to logcat', () => {
    expect(readInstalledSource(ANDROID_SERVICE)).toContain(
      'private fun log(message: String) = Unit'
    );
  });
});

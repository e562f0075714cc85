import { execSync } from 'node:child_process';

let infoPlist;
let androidManifest;

beforeAll(() => {
  const json = execSync('npx expo config --type introspect --json', {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const { ios, android } = JSON.parse(json)._internal.modResults;
  infoPlist = ios.infoPlist;
  androidManifest = android.manifest.manifest;
});

describe('the generated native configuration', () => {
  it('asks for only the iOS permissions in use, each with an explanation', () => {
    const descriptions = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription')
    );

    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Tellspoon /),
      NSMicrophoneUsageDescription: expect.stringMatching(/^Tellspoon /),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Tellspoon /),
      NSSpeechRecognitionUsageDescription: expect.stringMatching(/^Tellspoon /),
      // expo-dev-launcher removes its own key from release builds.
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher /),
    });
  });

  it('declares no iOS background mode', () => {
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it('asks for only the Android permissions in use', () => {
    const permissionNames = androidManifest['uses-permission']
      .filter((permission) => permission.$['tools:node'] !== 'remove')
      .map((permission) => permission.$['android:name']);

    expect(permissionNames.sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.RECORD_AUDIO',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
      // expo-image-picker needs it for the camera before Android 10.
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });
});

import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform, Vibration } from 'react-native';
import { alarm } from '../../../src/services/device/alarm';

const mockPlayer = {
  loop: false,
  play: jest.fn(),
  pause: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
};

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => mockPlayer),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: { getStateAsync: jest.fn() },
}));
jest.useFakeTimers();

beforeEach(() => {
  jest.mocked(ExpoSpeechRecognitionModule.getStateAsync).mockResolvedValue('inactive');
});

async function startAlarm() {
  const stopRinging = alarm.startRinging();
  await jest.runAllTimersAsync();
  return stopRinging;
}

it('loops the sound, also in silent mode', async () => {
  await startAlarm();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
  expect(mockPlayer.loop).toBe(true);
  expect(mockPlayer.play).toHaveBeenCalled();
});

it('plays without changing or deactivating the iOS audio session during a dictation', async () => {
  jest.mocked(ExpoSpeechRecognitionModule.getStateAsync).mockResolvedValue('recognizing');

  await startAlarm();

  expect(setAudioModeAsync).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
  expect(createAudioPlayer).toHaveBeenCalledWith(expect.anything(), {
    keepAudioSessionActive: true,
  });
  expect(mockPlayer.play).toHaveBeenCalled();
});

it('stops the sound and the vibration', async () => {
  const stopRinging = await startAlarm();

  stopRinging();

  expect(mockPlayer.pause).toHaveBeenCalled();
  expect(Vibration.cancel).toHaveBeenCalled();
});

it('plays nothing if it is stopped before the audio session is configured', async () => {
  const stopRinging = alarm.startRinging();

  stopRinging();
  await jest.runAllTimersAsync();

  expect(mockPlayer.play).not.toHaveBeenCalled();
});

it('vibrates if the audio session is unavailable', async () => {
  jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('Session activation failed'));

  await startAlarm();

  expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);
});

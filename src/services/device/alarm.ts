import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform, Vibration } from 'react-native';

export interface Alarm {
  /** Plays the alarm sound and vibrates until the returned function is called. */
  startRinging(): () => void;
}

/** Android alternates pauses and vibrations. iOS vibrates for a fixed time after each delay. */
const VIBRATION_PATTERN_MS = [0, 1000, 1000];

async function configureAudioSession(): Promise<void> {
  // An iOS app has one audio session. The recognizer's category already permits playback, and
  // replacing it would disconnect the microphone.
  if (Platform.OS === 'ios' && (await ExpoSpeechRecognitionModule.getStateAsync()) !== 'inactive') {
    return;
  }
  // `mixWithOthers` requests no audio focus on Android, so the recognizer keeps it.
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
}

export const alarm: Alarm = {
  startRinging() {
    let player: AudioPlayer | null = null;
    let isStopped = false;

    async function playSound(): Promise<void> {
      await configureAudioSession();
      if (!isStopped) {
        // Deactivating the audio session on pause would also end a dictation.
        player = createAudioPlayer(require('../../../assets/sounds/timer_alarm.wav'), {
          keepAudioSessionActive: true,
        });
        player.loop = true;
        player.play();
      }
    }

    Vibration.vibrate(VIBRATION_PATTERN_MS, true);
    // The system refuses playback during a phone call. The vibration and the timer bar remain.
    playSound().catch(() => undefined);

    return () => {
      isStopped = true;
      Vibration.cancel();
      player?.pause();
      player?.remove();
      player?.release();
    };
  },
};

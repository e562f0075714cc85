import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { getRecognitionHints } from '../../parser';
import { joinSegments } from '../../services/speech/transcriptState';
import type { LiveTranscript, RecognitionFailure, RecognitionSession } from '../../types/speech';
import { playHaptic } from '../../utils/haptics';
import { LIMITS } from '../../utils/limits';
import { countCodePoints } from '../../utils/text';
import { useServices } from '../useServices';

interface DictationOptions {
  initialText: string;
  language: string;
  /** Also receives interim text, because iOS 17 reports no final result until recording stops. */
  onTextChange: (text: string) => void;
}

export interface Dictation {
  isRecording: boolean;
  text: string;
  /** The offset in `text` from which the recognizer may still revise it. */
  interimOffset: number;
  remainingLength: number;
  /** Why the last recording ended, unless the user ended it. */
  failure: RecognitionFailure | null;
  volume: SharedValue<number>;
  /** Requests the permission if necessary, then appends to `text`. */
  startRecording: () => Promise<void>;
  /** Resolves to the complete text, once the recognizer has delivered its last words. */
  stopRecording: () => Promise<string>;
}

export function useDictation({ initialText, language, onTextChange }: DictationOptions): Dictation {
  const { speechRecognizer } = useServices();
  const navigation = useNavigation();
  const [isRecording, setIsRecording] = useState(false);
  const [failure, setFailure] = useState<RecognitionFailure | null>(null);
  const [transcript, setTranscript] = useState({
    text: initialText,
    interimOffset: initialText.length,
  });
  const textRef = useRef(initialText);
  const sessionRef = useRef<RecognitionSession>(null);
  const volume = useSharedValue(0);

  // Recording stops when the screen loses focus or the app enters the background.
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (status) => {
        if (status === 'background') void sessionRef.current?.stop();
      });
      return () => {
        subscription.remove();
        void sessionRef.current?.stop();
      };
    }, [])
  );

  function updateTranscript(
    previousText: string,
    { finalText, interimText }: LiveTranscript
  ): void {
    const stableText = joinSegments(previousText, finalText);
    let text = joinSegments(stableText, interimText);
    if (countCodePoints(text) >= LIMITS.transcriptLength) {
      text = [...text].slice(0, LIMITS.transcriptLength).join('');
      void sessionRef.current?.stop();
    }
    setTranscript({ text, interimOffset: stableText.length });
    if (text !== textRef.current) onTextChange(text);
    textRef.current = text;
  }

  async function startRecording(): Promise<void> {
    if ((await speechRecognizer.requestPermission()) !== 'granted') {
      setFailure('permissionDenied');
      return;
    }
    if (sessionRef.current || !navigation.isFocused()) return;

    const previousText = textRef.current;
    setFailure(null);
    setIsRecording(true);
    sessionRef.current = speechRecognizer.startSession({
      language,
      hints: getRecognitionHints(language),
      onTranscript: (liveTranscript) => updateTranscript(previousText, liveTranscript),
      onVolume: (level) => volume.set(level),
      onEnd(endFailure) {
        sessionRef.current = null;
        volume.set(0);
        setIsRecording(false);
        setFailure(endFailure);
        if (endFailure) playHaptic('warning');
      },
    });
  }

  async function stopRecording(): Promise<string> {
    await sessionRef.current?.stop();
    return textRef.current;
  }

  const remainingLength = LIMITS.transcriptLength - countCodePoints(transcript.text);
  return {
    ...transcript,
    isRecording,
    remainingLength,
    failure,
    volume,
    startRecording,
    stopRecording,
  };
}

import type { ReactElement } from 'react';
import type { Dictation } from '../../hooks/dictation/useDictation';
import type { RecognitionFailure } from '../../types/speech';
import { LIMITS } from '../../utils/limits';
import { Banner } from '../ui';

const LIMIT_WARNING_LENGTH = 1000;

const FAILURE_MESSAGES: Record<Exclude<RecognitionFailure, 'permissionDenied'>, string> = {
  interrupted: 'A call or an alarm paused the recording. Tap the microphone to continue.',
  noSpeech: 'It went quiet, so the recording paused. Tap the microphone to continue.',
  microphoneUnavailable:
    'The microphone isn’t available. Close any app that is using it, then try again.',
  modelUnavailable:
    'Your phone couldn’t listen in this language. Check that dictation is turned on in its keyboard settings, then try again.',
  unknown: 'Your phone stopped listening. Tap the microphone to try again.',
};

export function DictationNotice({ dictation }: { dictation: Dictation }): ReactElement | null {
  const message = getNoticeMessage(dictation);
  return message === null ? null : <Banner tone="warning" message={message} />;
}

function getNoticeMessage({ failure, remainingLength }: Dictation): string | null {
  if (remainingLength <= 0) {
    return `A recipe holds ${LIMITS.transcriptLength.toLocaleString('en')} characters, so the recording stopped here. You can type the rest when you review it.`;
  }
  if (failure && failure !== 'permissionDenied') return FAILURE_MESSAGES[failure];
  return remainingLength < LIMIT_WARNING_LENGTH
    ? 'This recipe is nearly full. Time to wrap up.'
    : null;
}

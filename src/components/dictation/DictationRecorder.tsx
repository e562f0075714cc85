import { router } from 'expo-router';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDictation } from '../../hooks/useDictation';
import { useDraftActions } from '../../hooks/useDrafts';
import { useScreenWakeLock } from '../../hooks/useScreenWakeLock';
import type { SpeechSetup } from '../../hooks/useSpeechSetup';
import { spacing } from '../../theme';
import type { Draft } from '../../types/draft';
import { findClosestLanguage } from '../../utils/languageTags';
import { navigateBack } from '../../utils/navigation';
import { showToast } from '../../utils/toast';
import { AutoScrollView } from './AutoScrollView';
import { DictationControls } from './DictationControls';
import { DictationIntro } from './DictationIntro';
import { DictationNotice } from './DictationNotice';
import { LanguagePicker } from './LanguagePicker';
import { LiveCard } from './LiveCard';
import { LiveTranscriptPanel } from './LiveTranscriptPanel';
import { MicrophoneDenied } from './MicrophoneDenied';
import { MissingModel } from './MissingModel';

interface DictationRecorderProps {
  /** A new draft has an empty transcript, and is stored at the first recognized word. */
  initialDraft: Draft;
  speechSetup: SpeechSetup;
  onLanguageSelect: (language: string) => void;
}

export function DictationRecorder({
  initialDraft,
  speechSetup: { permission, languages },
  onLanguageSelect,
}: DictationRecorderProps): ReactElement {
  const { id, householdId } = initialDraft;
  const { saveDraft, discardDraft } = useDraftActions();
  const [language, setLanguage] = useState(
    findClosestLanguage(initialDraft.language, languages.installed) ??
      findClosestLanguage(initialDraft.language, languages.downloadable) ??
      initialDraft.language
  );
  const dictation = useDictation({
    initialText: initialDraft.transcript,
    language,
    onTextChange: saveTranscript,
  });
  const deferredText = useDeferredValue(dictation.text);

  const hasModel = languages.installed.includes(language);
  // After a first refusal Android can prompt again, so it still reports `undetermined`.
  const isDenied =
    permission === 'denied' ||
    (permission !== 'granted' && dictation.failure === 'permissionDenied');

  function saveTranscript(transcript: string): Promise<boolean> {
    const formValues = transcript === initialDraft.transcript ? initialDraft.formValues : null;
    return saveDraft({ ...initialDraft, transcript, language, formValues });
  }

  function selectLanguage(selectedLanguage: string): void {
    setLanguage(selectedLanguage);
    onLanguageSelect(selectedLanguage);
  }

  async function openReview(): Promise<void> {
    const transcript = await dictation.stopRecording();
    if (transcript === '')
      showToast('Nothing was heard. Tap the microphone and try again.', { tone: 'info' });
    else if (await saveTranscript(transcript)) router.replace(`/review/${id}`);
  }

  async function handleDiscard(): Promise<void> {
    if (await discardDraft(id)) navigateBack();
  }

  function renderSetup(): ReactElement {
    if (isDenied) return <MicrophoneDenied />;
    const languageProps = { language, languages, onSelect: selectLanguage };
    return (
      <>
        <View style={styles.languagePicker}>
          <LanguagePicker {...languageProps} />
        </View>
        <DictationNotice dictation={dictation} />
        {hasModel ? <DictationIntro /> : <MissingModel key={language} {...languageProps} />}
      </>
    );
  }

  return (
    <>
      {dictation.isRecording && <ScreenWakeLock />}
      {dictation.isRecording || (dictation.text !== '' && hasModel && !isDenied) ? (
        <>
          <AutoScrollView contentContainerStyle={styles.content}>
            <LiveCard transcript={deferredText} language={language} />
            <DictationNotice dictation={dictation} />
          </AutoScrollView>
          <LiveTranscriptPanel dictation={dictation} />
        </>
      ) : (
        <ScrollView contentContainerStyle={styles.content}>{renderSetup()}</ScrollView>
      )}
      <DictationControls
        dictation={dictation}
        canRecord={hasModel && permission !== 'denied' && dictation.remainingLength > 0}
        onReview={openReview}
        onDiscard={handleDiscard}
        onOpenAlternative={(pathname) =>
          router.replace({ pathname, params: householdId ? { householdId } : {} })
        }
      />
    </>
  );
}

function ScreenWakeLock(): null {
  useScreenWakeLock();
  return null;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  languagePicker: { alignItems: 'center' },
});

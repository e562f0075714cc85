import { router, useNavigation } from 'expo-router';
import { useDeferredValue, useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDictation } from '../../hooks/dictation/useDictation';
import { useDraftActions } from '../../hooks/dictation/useDrafts';
import type { SpeechSetup } from '../../hooks/dictation/useSpeechSetup';
import { extendDraft } from '../../services/drafts/draft';
import { spacing } from '../../theme';
import type { Draft } from '../../types/draft';
import { findClosestLanguage } from '../../utils/languageTags';
import { navigateBack } from '../../utils/navigation';
import { showToast } from '../../utils/toast';
import { ScreenWakeLock } from '../ui';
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
  const navigation = useNavigation();
  const { saveDraft, discardDraft } = useDraftActions();
  const [draft, setDraft] = useState(() => ({
    ...initialDraft,
    language:
      findClosestLanguage(initialDraft.language, languages.installed) ??
      findClosestLanguage(initialDraft.language, languages.downloadable) ??
      initialDraft.language,
  }));
  const { id, householdId, language } = draft;
  const dictation = useDictation({
    initialText: draft.transcript,
    language,
    onTextChange: saveTranscript,
  });
  const deferredText = useDeferredValue(dictation.text);

  const hasModel = languages.installed.includes(language);
  // After a first denial Android can prompt again, so it still reports `undetermined`.
  const isDenied =
    permission === 'denied' ||
    (permission !== 'granted' && dictation.failure === 'permissionDenied');
  const canRecord = hasModel && permission !== 'denied' && dictation.remainingLength > 0;

  // A stored draft opens from "Say more", so the user is about to speak.
  const resumeRecording = useEffectEvent(() => {
    if (draft.transcript !== '' && canRecord) void dictation.startRecording();
  });
  useEffect(() => resumeRecording(), []);

  function saveTranscript(transcript: string): Promise<boolean> {
    return saveDraft(extendDraft(draft, transcript));
  }

  function selectLanguage(selectedLanguage: string): void {
    setDraft({ ...draft, language: selectedLanguage });
    onLanguageSelect(selectedLanguage);
  }

  async function openReview(): Promise<void> {
    const transcript = await dictation.stopRecording();
    if (transcript === '') {
      showToast('Nothing was heard. Tap the microphone and try again.', { tone: 'info' });
      return;
    }
    const isSaved = await saveTranscript(transcript);
    // The user can leave while the recognizer finishes, and `replace` acts on the focused screen.
    if (isSaved && navigation.isFocused()) router.replace(`/review/${id}`);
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
            <LiveCard draft={draft} transcript={deferredText} />
            <DictationNotice dictation={dictation} />
          </AutoScrollView>
          <LiveTranscriptPanel dictation={dictation} />
        </>
      ) : (
        <ScrollView contentContainerStyle={styles.content}>{renderSetup()}</ScrollView>
      )}
      <DictationControls
        dictation={dictation}
        canRecord={canRecord}
        onReview={openReview}
        onDiscard={handleDiscard}
        onOpenAlternative={(pathname) =>
          router.replace({ pathname, params: householdId ? { householdId } : {} })
        }
      />
    </>
  );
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

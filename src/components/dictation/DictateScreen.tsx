import type { ReactElement } from 'react';
import { useDraftSnapshot } from '../../hooks/dictation/useDrafts';
import { usePreferredLanguage } from '../../hooks/dictation/usePreferredLanguage';
import { useSpeechSetup } from '../../hooks/dictation/useSpeechSetup';
import { createBlankDraft } from '../../services/drafts/draft';
import { ErrorState, Header, Screen, Skeleton, SkeletonGroup } from '../ui';
import { DictationRecorder } from './DictationRecorder';

interface DictateScreenProps {
  /** The draft to extend. Undefined starts a new one in `householdId`. */
  draftId: string | undefined;
  householdId: string | null;
}

export function DictateScreen({ draftId, householdId }: DictateScreenProps): ReactElement {
  const { preferredLanguage: language, selectLanguage } = usePreferredLanguage();
  const draftQuery = useDraftSnapshot(draftId);
  const speechSetupQuery = useSpeechSetup();
  const header = <Header title="Dictate" backVariant="close" />;

  if (!draftQuery.isSuccess || !speechSetupQuery.data || !language) {
    const failedQuery = [draftQuery, speechSetupQuery].find((query) => query.isError);
    return (
      <Screen header={header}>
        {failedQuery ? (
          <ErrorState onRetry={failedQuery.refetch} />
        ) : (
          <SkeletonGroup>
            <Skeleton height={280} />
          </SkeletonGroup>
        )}
      </Screen>
    );
  }

  return (
    <Screen header={header} isScrollable={false}>
      <DictationRecorder
        initialDraft={
          draftQuery.data ?? createBlankDraft({ source: 'dictated', language, householdId })
        }
        speechSetup={speechSetupQuery.data}
        onLanguageSelect={selectLanguage}
      />
    </Screen>
  );
}

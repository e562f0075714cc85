import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { QuotaGuard } from '../../src/components/billing/QuotaGuard';
import { DictationRecorder } from '../../src/components/dictation/DictationRecorder';
import { ErrorState, Header, Screen, Skeleton, SkeletonGroup } from '../../src/components/ui';
import { useDraftSnapshot } from '../../src/hooks/useDrafts';
import { usePreferredLanguage } from '../../src/hooks/usePreferredLanguage';
import { useSpeechSetup } from '../../src/hooks/useSpeechSetup';
import { createBlankDraft } from '../../src/services/drafts/draft';

export default function DictateRoute(): ReactElement {
  return (
    <QuotaGuard action="dictate">
      <DictateScreen />
    </QuotaGuard>
  );
}

function DictateScreen(): ReactElement {
  const { draftId, householdId = null } = useLocalSearchParams<{
    draftId?: string;
    householdId?: string;
  }>();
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

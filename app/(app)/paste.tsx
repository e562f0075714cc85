import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { QuotaGuard } from '../../src/components/billing/QuotaGuard';
import { PasteScreen } from '../../src/components/drafts/PasteScreen';
import { usePreferredLanguage } from '../../src/hooks/dictation/usePreferredLanguage';

export default function PasteRoute(): ReactElement {
  const { householdId = null } = useLocalSearchParams<{ householdId?: string }>();
  const { preferredLanguage } = usePreferredLanguage();
  return (
    <QuotaGuard action="add">
      {preferredLanguage && (
        <PasteScreen householdId={householdId} fallbackLanguage={preferredLanguage} />
      )}
    </QuotaGuard>
  );
}

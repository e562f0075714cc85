import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { QuotaGuard } from '../../src/components/billing/QuotaGuard';
import { DictateScreen } from '../../src/components/dictation/DictateScreen';

export default function DictateRoute(): ReactElement {
  const { draftId, householdId = null } = useLocalSearchParams<{
    draftId?: string;
    householdId?: string;
  }>();
  return (
    <QuotaGuard action="dictate">
      <DictateScreen draftId={draftId} householdId={householdId} />
    </QuotaGuard>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { QuotaGuard } from '../../../src/components/billing/QuotaGuard';
import { NewRecipeScreen } from '../../../src/components/drafts/NewRecipeScreen';
import { usePreferredLanguage } from '../../../src/hooks/dictation/usePreferredLanguage';

export default function NewRecipeRoute(): ReactElement {
  const { householdId = null } = useLocalSearchParams<{ householdId?: string }>();
  const { preferredLanguage } = usePreferredLanguage();
  return (
    <QuotaGuard action="add">
      {preferredLanguage && (
        <NewRecipeScreen householdId={householdId} language={preferredLanguage} />
      )}
    </QuotaGuard>
  );
}

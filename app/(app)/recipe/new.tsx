import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { QuotaGuard } from '../../../src/components/billing/QuotaGuard';
import { DraftEditor } from '../../../src/components/drafts/DraftEditor';
import { usePreferredLanguage } from '../../../src/hooks/usePreferredLanguage';
import { createBlankDraft } from '../../../src/services/drafts/draft';
import { parseLanguageTag } from '../../../src/utils/languageTags';

export default function NewRecipeRoute(): ReactElement {
  const { preferredLanguage } = usePreferredLanguage();
  return (
    <QuotaGuard action="add">
      {preferredLanguage && (
        <NewRecipeScreen language={parseLanguageTag(preferredLanguage).languageCode} />
      )}
    </QuotaGuard>
  );
}

function NewRecipeScreen({ language }: { language: string }): ReactElement {
  const { householdId = null } = useLocalSearchParams<{ householdId?: string }>();
  const [draft] = useState(() => createBlankDraft({ source: 'manual', language, householdId }));
  return <DraftEditor initialDraft={draft} />;
}

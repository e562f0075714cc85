import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DraftEditor } from '../../../src/components/drafts/DraftEditor';
import { FormFallback } from '../../../src/components/recipeForm/FormFallback';
import { useDraftSnapshot } from '../../../src/hooks/dictation/useDrafts';

export default function ReviewRoute(): ReactElement {
  const { draftId } = useLocalSearchParams<{ draftId: string }>();
  const query = useDraftSnapshot(draftId);

  if (!query.data) {
    return (
      <FormFallback
        title="Review"
        query={query}
        missingMessage="This draft was already saved or discarded."
      />
    );
  }
  return <DraftEditor initialDraft={query.data} />;
}

import { useState, type ReactElement } from 'react';
import { createBlankDraft } from '../../services/drafts/draft';
import { parseLanguageTag } from '../../utils/languageTags';
import { DraftEditor } from './DraftEditor';

interface NewRecipeScreenProps {
  householdId: string | null;
  language: string;
}

export function NewRecipeScreen({ householdId, language }: NewRecipeScreenProps): ReactElement {
  const { languageCode } = parseLanguageTag(language);
  const [draft] = useState(() =>
    createBlankDraft({ source: 'manual', language: languageCode, householdId })
  );
  return <DraftEditor initialDraft={draft} />;
}

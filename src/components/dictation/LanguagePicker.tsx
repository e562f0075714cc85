import { useState, type ReactElement } from 'react';
import { getLanguageName } from '../../utils/languageNames';
import { Chip, Sheet } from '../ui';
import { LanguageList, type LanguageListProps } from './LanguageList';

export function LanguagePicker({ language, languages, onSelect }: LanguageListProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const languageName = getLanguageName(language);

  function handleSelect(selectedLanguage: string): void {
    setIsSheetOpen(false);
    onSelect(selectedLanguage);
  }

  return (
    <>
      <Chip
        label={languageName}
        aria-label={`Language: ${languageName}`}
        icon="globe-outline"
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet title="Language" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <LanguageList language={language} languages={languages} onSelect={handleSelect} />
      </Sheet>
    </>
  );
}

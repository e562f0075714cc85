import { useState, type ReactElement } from 'react';
import { isFullyParsedLanguage } from '../../parser';
import type { SpeechLanguages } from '../../types/speech';
import { getLanguageName } from '../../utils/languageNames';
import { Chip, Icon, ListGroup, ListRow, Sheet } from '../ui';

interface LanguagePickerProps {
  language: string;
  languages: SpeechLanguages;
  onSelect: (language: string) => void;
}

const GROUPS = [
  {
    isFullyParsed: true,
    title: 'Full recipe cards',
    footnote: 'Ingredients, quantities, steps and timers are sorted out for you.',
  },
  {
    isFullyParsed: false,
    title: 'Simple recipe cards',
    footnote: 'You get a title, steps and metric quantities.',
  },
];

export function LanguagePicker({
  language,
  languages,
  onSelect,
}: LanguagePickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const languageName = getLanguageName(language);

  function handleSelect(selectedLanguage: string): void {
    setIsOpen(false);
    onSelect(selectedLanguage);
  }

  return (
    <>
      <Chip
        label={languageName}
        aria-label={`Language: ${languageName}`}
        icon="globe-outline"
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Language" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <LanguageList language={language} languages={languages} onSelect={handleSelect} />
      </Sheet>
    </>
  );
}

/** Lists the installed languages of each group before the downloadable ones. */
export function LanguageList({
  language,
  languages,
  onSelect,
}: LanguagePickerProps): ReactElement[] {
  const sortedTags = [...sortByName(languages.installed), ...sortByName(languages.downloadable)];
  return GROUPS.flatMap(({ isFullyParsed, title, footnote }) => {
    const tags = sortedTags.filter((tag) => isFullyParsedLanguage(tag) === isFullyParsed);
    if (tags.length === 0) return [];
    return (
      <ListGroup key={title} title={title} footnote={footnote}>
        {tags.map((tag) => (
          <ListRow
            key={tag}
            label={getLanguageName(tag)}
            description={languages.downloadable.includes(tag) ? 'Needs a download' : undefined}
            trailing={tag === language && <Icon name="checkmark" />}
            onPress={() => onSelect(tag)}
          />
        ))}
      </ListGroup>
    );
  });
}

function sortByName(tags: string[]): string[] {
  return [...tags].sort((first, second) =>
    getLanguageName(first).localeCompare(getLanguageName(second))
  );
}

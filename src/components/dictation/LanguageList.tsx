import type { ReactElement } from 'react';
import { isFullyParsedLanguage } from '../../parser';
import type { SpeechLanguages } from '../../types/speech';
import { getLanguageName } from '../../utils/languageNames';
import { Icon, ListGroup, ListRow } from '../ui';

export interface LanguageListProps {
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

/** Lists the installed languages of each group before the downloadable ones. */
export function LanguageList({ language, languages, onSelect }: LanguageListProps): ReactElement[] {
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

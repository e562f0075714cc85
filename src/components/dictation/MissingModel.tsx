import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useLanguageDownload } from '../../hooks/dictation/useSpeechSetup';
import { getLanguageName } from '../../utils/languageNames';
import { Banner, Button, FieldError, Text } from '../ui';
import { LanguageList, type LanguageListProps } from './LanguageList';

const INSTALLATION_HINT =
  Platform.OS === 'ios'
    ? 'Add the language in Settings › General › Keyboard, and turn on Dictation.'
    : 'That needs Android 13 or later, with offline speech recognition for this language.';

export function MissingModel({
  language,
  languages: { installed, downloadable },
  onSelect,
}: LanguageListProps): ReactElement {
  const downloadMutation = useLanguageDownload();
  const languageName = getLanguageName(language);
  const isDownloadable = downloadable.includes(language);
  const hint = isDownloadable
    ? 'Download the language once, and it works offline.'
    : INSTALLATION_HINT;

  return (
    <>
      <Banner
        tone="warning"
        title={`${languageName} isn’t on this phone`}
        message={`Tellspoon never sends your voice away, so your phone does the listening. ${hint}`}
      />
      {isDownloadable && (
        <Button
          label="Download language"
          icon="download-outline"
          isLoading={downloadMutation.isPending}
          onPress={() => downloadMutation.mutate(language)}
        />
      )}
      {downloadMutation.isSuccess && (
        <Text aria-live="polite">You can dictate as soon as your phone finishes the download.</Text>
      )}
      <FieldError
        message={
          downloadMutation.isError
            ? 'The download didn’t work. Check your connection and try again.'
            : null
        }
      />
      {installed.length > 0 && (
        <Text color="secondary">Or dictate in a language that’s ready:</Text>
      )}
      <LanguageList
        language={language}
        languages={{ installed, downloadable: [] }}
        onSelect={onSelect}
      />
    </>
  );
}

import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button, ListGroup, SwitchRow, TextField } from '../../src/components/ui';
import { getLanguageName } from '../../src/utils/languageNames';
import { SAMPLE_TRANSCRIPTS } from '../standIns/sampleTranscripts';
import type { FakeSpeechRecognizer } from '../standIns/speechRecognizer';
import { PanelSection } from './PanelSection';

export function SpeechSection({
  speechRecognizer,
}: {
  speechRecognizer: FakeSpeechRecognizer;
}): ReactElement {
  const { store } = speechRecognizer;
  const { transcript, permission, installedLanguages } = useStore(store);

  function setLanguageInstalled(language: string, isInstalled: boolean): void {
    const otherLanguages = installedLanguages.filter((tag) => tag !== language);
    store.setState({
      installedLanguages: isInstalled ? [...otherLanguages, language] : otherLanguages,
    });
  }

  return (
    <PanelSection title="Microphone">
      <TextField
        label="Transcript"
        hint="Record streams this text. Leave it empty for the sample of the selected language."
        multiline
        numberOfLines={4}
        value={transcript}
        onChangeText={(text) => store.setState({ transcript: text })}
      />
      <Button
        label="Interrupt with a call"
        variant="secondary"
        onPress={() => speechRecognizer.failSession('interrupted')}
      />
      <ListGroup footnote="Dictate reads these when it opens.">
        <SwitchRow
          label="Deny the microphone"
          isChecked={permission === 'denied'}
          onChange={(isDenied) => store.setState({ permission: isDenied ? 'denied' : 'granted' })}
        />
        {Object.keys(SAMPLE_TRANSCRIPTS).map((language) => (
          <SwitchRow
            key={language}
            label={`${getLanguageName(language)} model`}
            isChecked={installedLanguages.includes(language)}
            onChange={(isInstalled) => setLanguageInstalled(language, isInstalled)}
          />
        ))}
      </ListGroup>
    </PanelSection>
  );
}

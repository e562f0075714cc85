import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import type { RowActions } from '../../hooks/recipeForm/useRecipeRows';
import { spacing } from '../../theme';
import type { RowSection } from '../../utils/recipeRows';
import { showToast } from '../../utils/toast';
import { ActionSheet, Chip, HighlightedText } from '../ui';

interface UnusedPhrasesProps {
  phrases: string[];
  onAdd: RowActions['appendRow'];
}

const LEGEND_SEGMENTS = [
  { text: 'Left off the card.', isMatch: true },
  { text: ' Tap to add.', isMatch: false },
];

export function UnusedPhrases({ phrases, onAdd }: UnusedPhrasesProps): ReactElement | null {
  const [selectedPhrase, setSelectedPhrase] = useState('');
  if (phrases.length === 0) return null;

  function addSelectedPhrase(section: RowSection): void {
    onAdd(section, selectedPhrase);
    showToast(`Added to the end of the ${section}`);
  }

  return (
    <View>
      <HighlightedText variant="bodySmall" color="secondary" segments={LEGEND_SEGMENTS} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.chips}
      >
        {phrases.map((phrase) => (
          <View key={phrase} style={styles.chip}>
            <Chip
              label={phrase}
              aria-label={`Add to the card: ${phrase}`}
              icon="add"
              onPress={() => setSelectedPhrase(phrase)}
            />
          </View>
        ))}
      </ScrollView>
      <ActionSheet
        title={`“${selectedPhrase}”`}
        isOpen={selectedPhrase !== ''}
        onClose={() => setSelectedPhrase('')}
        actions={[
          {
            label: 'Add as an ingredient',
            icon: 'basket-outline',
            onPress: () => addSelectedPhrase('ingredients'),
          },
          {
            label: 'Add as a step',
            icon: 'list-outline',
            onPress: () => addSelectedPhrase('steps'),
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.md },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.md },
  chip: { maxWidth: 240 },
});

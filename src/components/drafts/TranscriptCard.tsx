import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText, View } from 'react-native';
import type { RowActions } from '../../hooks/recipeForm/useRecipeRows';
import { parseTranscript, type Span } from '../../parser';
import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from '../../theme';
import type { Draft } from '../../types/draft';
import { getTranscriptSegments } from '../../utils/transcriptSegments';
import { Card, Chip, Icon, Text, Touchable } from '../ui';
import { UnusedPhrases } from './UnusedPhrases';

interface TranscriptCardProps {
  draft: Draft;
  onAddPhrase: RowActions['appendRow'];
}

const COLLAPSED_LINE_COUNT = 3;

export function TranscriptCard({
  draft: { id, source, transcript, language, addedPhrases },
  onAddPhrase,
}: TranscriptCardProps): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const isDictated = source === 'dictated';
  const parsedRecipe = useMemo(() => parseTranscript(transcript, language), [transcript, language]);
  const { unusedSpans } = parsedRecipe;
  // Only a recognizer writes a quantity as a clock time.
  const clockTimeSpans = isDictated ? parsedRecipe.clockTimeSpans : [];

  function getDistinctTexts(spans: Span[]): string[] {
    return [...new Set(spans.map(({ start, end }) => transcript.slice(start, end)))];
  }

  function resumeDictation(): void {
    router.replace({ pathname: '/dictate', params: { draftId: id } });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <Text variant="label">{isDictated ? 'What you said' : 'What you pasted'}</Text>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
        </Touchable>
        {isDictated && <Chip label="Say more" icon="mic-outline" onPress={resumeDictation} />}
      </View>
      <Text
        testID="transcript"
        variant="bodySmall"
        selectable={isExpanded}
        numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
      >
        {getTranscriptSegments(transcript, { unusedSpans, clockTimeSpans }).map(
          ({ text, mark }, index) =>
            mark ? (
              <NativeText key={index} testID={mark} style={styles[mark]}>
                {text}
              </NativeText>
            ) : (
              text
            )
        )}
      </Text>
      {getDistinctTexts(clockTimeSpans).map((clockTime) => (
        <Text key={clockTime} variant="bodySmall" color="danger">
          “{clockTime}” was heard as a time of day. Check that number on the card.
        </Text>
      ))}
      <UnusedPhrases
        phrases={getDistinctTexts(unusedSpans).filter((phrase) => !addedPhrases.includes(phrase))}
        onAdd={onAddPhrase}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    card: { paddingTop: spacing.xs, paddingBottom: 12, backgroundColor: colors.background },
    header: { flexDirection: 'row', flexWrap: 'wrap', marginBottom: -spacing.xs },
    toggle: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      minHeight: MIN_TOUCH_SIZE,
    },
    unused: { backgroundColor: colors.highlight },
    clockTime: { color: colors.danger, textDecorationLine: 'underline' },
  })
);

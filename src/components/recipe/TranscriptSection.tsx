import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Card, Icon, Text, Touchable } from '../ui';

export function TranscriptSection({ transcript }: { transcript: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card hasPadding={false}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Icon name="mic-outline" size={20} />
        <Text variant="label" style={styles.title}>
          Transcript
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="secondary" />
      </Touchable>
      {isExpanded && (
        <Text selectable style={styles.transcript}>
          {transcript}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  title: { flex: 1 },
  transcript: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});

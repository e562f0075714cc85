import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Header, Screen, Text } from '../ui';
import type { LegalDocument } from './legalDocuments';

export function LegalScreen({ title, summary, sections }: LegalDocument): ReactElement {
  return (
    <Screen header={<Header title={title} />} contentStyle={styles.content}>
      <Text variant="bodyLarge">{summary}</Text>
      {sections.map(({ heading, body }) => (
        <View key={heading} style={styles.section}>
          <Text role="heading" variant="heading">
            {heading}
          </Text>
          <Text>{body}</Text>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  section: { gap: spacing.xs },
});

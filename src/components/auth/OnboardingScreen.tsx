import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Screen, Text, Wordmark } from '../ui';

interface OnboardingScreenProps {
  title: string;
  children: ReactNode;
}

export function OnboardingScreen({ title, children }: OnboardingScreenProps): ReactElement {
  return (
    <Screen contentStyle={styles.content}>
      <Wordmark height={36} />
      <Text role="heading" variant="display">
        {title}
      </Text>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg },
});

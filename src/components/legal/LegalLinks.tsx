import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { Text, Touchable } from '../ui';

const LINKS = [
  { label: 'Terms of use', href: '/terms' },
  { label: 'Privacy', href: '/privacy' },
] as const;

export function LegalLinks(): ReactElement {
  return (
    <View style={styles.links}>
      {LINKS.map(({ label, href }) => (
        <Touchable key={href} role="link" style={styles.link} onPress={() => router.navigate(href)}>
          <Text variant="bodySmall" color="secondary" style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
  label: { textDecorationLine: 'underline' },
});

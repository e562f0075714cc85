import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { Button, Text } from '../../src/components/ui';
import { useSessionManager } from '../../src/hooks/useSession';
import { useSessionStore } from '../../src/stores/sessionStore';
import { createThemedStyles, radius, spacing, useFontsReady } from '../../src/theme';
import { TestLoginSection } from './TestLoginSection';

/** A tab on the screen's edge that opens the test logins and the stand-ins' controls. */
export function DevPanel({ children }: { children?: ReactNode }): ReactElement | null {
  const styles = useStyles();
  const areFontsReady = useFontsReady();
  const sessionManager = useSessionManager();
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    window.signIn = sessionManager.signIn;
  }, [sessionManager]);

  if (!areFontsReady) {
    return null;
  }

  if (!isOpen) {
    return (
      <Pressable
        testID="dev-panel-toggle"
        role="button"
        aria-label="Dev panel"
        hitSlop={spacing.sm}
        style={styles.toggle}
        onPress={() => setIsOpen(true)}
      >
        <Text variant="caption" color="onInk" align="center">
          {'D\nE\nV'}
        </Text>
      </Pressable>
    );
  }

  return (
    <SafeAreaProvider style={StyleSheet.absoluteFill}>
      <SafeAreaView style={styles.panel}>
        <ScrollView contentContainerStyle={styles.content}>
          <Button label="Close dev panel" onPress={() => setIsOpen(false)} />
          {!isSignedIn && <TestLoginSection onSignIn={() => setIsOpen(false)} />}
          {children}
        </ScrollView>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    toggle: {
      position: 'absolute',
      top: '40%',
      right: 0,
      width: 14,
      paddingVertical: spacing.sm,
      borderTopLeftRadius: radius.sm,
      borderBottomLeftRadius: radius.sm,
      backgroundColor: colors.secondary,
    },
    panel: { flex: 1, backgroundColor: colors.background },
    content: { gap: spacing.lg, padding: spacing.md },
  })
);

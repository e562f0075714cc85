import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequestSignInCode } from '../../hooks/account/useSignIn';
import { emailSchema } from '../../schemas/account';
import { useSessionStore } from '../../stores/sessionStore';
import { spacing, useIsShortWindow } from '../../theme';
import { LegalLinks } from '../legal/LegalLinks';
import { Screen, SingleFieldForm, Text, Wordmark } from '../ui';
import { AppleButton } from './AppleButton';
import { ExpiredSessionBanner } from './ExpiredSessionBanner';
import { WelcomeIllustration } from './WelcomeIllustration';

interface EmailStepProps {
  defaultEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ defaultEmail, onCodeSent }: EmailStepProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  const hasSessionExpired = useSessionStore((state) => state.status === 'expired');
  const { mutateAsync: requestCode } = useRequestSignInCode();

  async function sendCode(email: string): Promise<void> {
    await requestCode(email);
    onCodeSent(email);
  }

  return (
    <Screen contentStyle={styles.content}>
      <View style={styles.introduction}>
        <Wordmark height={64} />
        {!hasSessionExpired && !isShortWindow && <WelcomeIllustration />}
        <View style={styles.tagline}>
          <Text variant="title" align="center">
            Tell it a recipe.{'\n'}It writes the card.
          </Text>
          <Text color="secondary" align="center">
            Your voice never leaves your phone.
          </Text>
        </View>
      </View>
      {hasSessionExpired && <ExpiredSessionBanner />}
      <SingleFieldForm
        label="E-mail address"
        placeholder="you@example.com"
        hint={hasSessionExpired ? undefined : 'New here? This also creates your account.'}
        defaultValue={defaultEmail}
        schema={emailSchema}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        submitLabel="E-mail me a code"
        onSubmit={sendCode}
      />
      <AppleButton />
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  introduction: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  tagline: { gap: spacing.sm },
});

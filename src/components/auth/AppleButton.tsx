import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { useIsAppleSignInAvailable, useSignInWithApple } from '../../hooks/account/useSignIn';
import { getErrorMessage } from '../../services/api/errorMessages';
import { radius } from '../../theme';
import { FieldError } from '../ui';

/** Apple's native sign-in button. Renders nothing on a device that does not support it. */
export function AppleButton(): ReactElement | null {
  const isAvailable = useIsAppleSignInAvailable();
  const isDark = useColorScheme() === 'dark';
  const { mutate: signIn, isPending, error } = useSignInWithApple();

  if (!isAvailable) return null;
  return (
    <>
      <AppleAuthenticationButton
        testID="apple-sign-in"
        buttonType={AppleAuthenticationButtonType.CONTINUE}
        buttonStyle={
          isDark
            ? AppleAuthenticationButtonStyle.WHITE
            : AppleAuthenticationButtonStyle.WHITE_OUTLINE
        }
        cornerRadius={radius.lg}
        style={[styles.button, isPending && styles.pending]}
        onPress={() => signIn()}
      />
      <FieldError message={error && getErrorMessage(error)} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { width: '100%', height: 52 },
  pending: { opacity: 0.4, pointerEvents: 'none' },
});

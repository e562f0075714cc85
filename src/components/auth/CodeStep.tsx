import { useState, type ReactElement } from 'react';
import { useCountdown } from '../../hooks/account/useCountdown';
import { useRequestSignInCode, useSignInWithCode } from '../../hooks/account/useSignIn';
import { useBackHandler } from '../../hooks/ui/useBackHandler';
import { isRejection } from '../../services/api/apiError';
import { getErrorMessage } from '../../services/api/errorMessages';
import { LIMITS } from '../../utils/limits';
import { showToast } from '../../utils/toast';
import { Button, FieldError, Text } from '../ui';
import { CodeField } from './CodeField';
import { OnboardingScreen } from './OnboardingScreen';

const RESEND_DELAY_SECONDS = 30;

interface CodeStepProps {
  email: string;
  onBack: () => void;
}

export function CodeStep({ email, onBack }: CodeStepProps): ReactElement {
  const [code, setCode] = useState('');
  const signInMutation = useSignInWithCode();
  const resendMutation = useRequestSignInCode();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const error = signInMutation.error ?? resendMutation.error;

  useBackHandler(onBack);

  function handleCodeChange(newCode: string): void {
    setCode(newCode);
    if (newCode.length === LIMITS.signInCodeLength && !signInMutation.isPending) {
      signInMutation.mutate({ email, code: newCode });
    } else if (newCode !== '' && signInMutation.isError) {
      signInMutation.reset();
    }
  }

  function resendCode(): void {
    signInMutation.reset();
    resendMutation.mutate(email, {
      onSuccess() {
        restartCountdown();
        showToast('A new code is on its way');
      },
    });
  }

  return (
    <OnboardingScreen title="Check your inbox">
      <Text color="secondary">
        We sent a {LIMITS.signInCodeLength}-digit code to <Text>{email}</Text>. It works for 10
        minutes.
      </Text>
      <CodeField isRejected={isRejection(signInMutation.error)} onChange={handleCodeChange} />
      <FieldError message={error && getErrorMessage(error)} />
      <Button
        label="Sign in"
        isDisabled={code.length !== LIMITS.signInCodeLength}
        isLoading={signInMutation.isPending}
        onPress={() => signInMutation.mutate({ email, code })}
      />
      <Button
        label={
          remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'
        }
        variant="secondary"
        isDisabled={remainingSeconds > 0}
        isLoading={resendMutation.isPending}
        onPress={resendCode}
      />
      <Button label="Use another address" variant="plain" size="small" onPress={onBack} />
    </OnboardingScreen>
  );
}

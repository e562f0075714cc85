import { useState, type ReactElement } from 'react';
import { useSessionStore } from '../../stores/sessionStore';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen(): ReactElement {
  const expiredSessionEmail = useSessionStore((state) =>
    state.status === 'expired' ? state.account?.user.email : null
  );
  const [enteredEmail, setEnteredEmail] = useState<string>();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const email = enteredEmail ?? expiredSessionEmail ?? '';

  function showCodeStep(recipientEmail: string): void {
    setEnteredEmail(recipientEmail);
    setIsCodeSent(true);
  }

  return isCodeSent ? (
    <CodeStep email={email} onBack={() => setIsCodeSent(false)} />
  ) : (
    <EmailStep key={email} defaultEmail={email} onCodeSent={showCodeStep} />
  );
}

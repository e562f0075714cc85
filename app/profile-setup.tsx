import type { ReactElement } from 'react';
import { OnboardingScreen } from '../src/components/auth/OnboardingScreen';
import { ProfileForm } from '../src/components/auth/ProfileForm';
import { Button } from '../src/components/ui';
import { showErrorToast } from '../src/hooks/ui/showErrorToast';
import { useSessionManager } from '../src/hooks/useSession';

export default function ProfileSetupScreen(): ReactElement {
  const sessionManager = useSessionManager();
  return (
    <OnboardingScreen title="Who’s cooking?">
      <ProfileForm />
      <Button
        label="Use another account"
        variant="plain"
        size="small"
        onPress={() => sessionManager.signOut().catch(showErrorToast)}
      />
    </OnboardingScreen>
  );
}

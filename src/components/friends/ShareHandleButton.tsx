import type { ReactElement } from 'react';
import { showErrorToast } from '../../hooks/showErrorToast';
import { useServices } from '../../hooks/useServices';
import { useCurrentUser } from '../../hooks/useSession';
import { IconButton } from '../ui';

export function ShareHandleButton(): ReactElement {
  const { shareSheet } = useServices();
  const { handle } = useCurrentUser();

  function shareHandle(): void {
    const text = `Add me on Tellspoon. Open Menu, then Friends, and find @${handle}`;
    shareSheet.shareText({ title: 'My Tellspoon handle', text }).catch(showErrorToast);
  }

  return <IconButton icon="share-outline" label="Send my handle" onPress={shareHandle} />;
}

import type { ReactElement } from 'react';
import { useShareText } from '../../hooks/ui/useShareText';
import { useCurrentUser } from '../../hooks/useSession';
import { IconButton } from '../ui';

export function ShareHandleButton(): ReactElement {
  const shareText = useShareText();
  const { handle } = useCurrentUser();

  function shareHandle(): void {
    const text = `Add me on Tellspoon. Open Menu, then Friends, and find @${handle}`;
    shareText({ title: 'My Tellspoon handle', text });
  }

  return <IconButton icon="share-outline" label="Send my handle" onPress={shareHandle} />;
}

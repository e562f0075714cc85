import type { ReactElement } from 'react';
import { useCurrentUser } from '../../hooks/useSession';
import { Banner } from '../ui';

export function ReadOnlyBanner(): ReactElement {
  const hasLapsed = useCurrentUser().tierExpiresAt !== null;
  return (
    <Banner
      icon="lock-closed-outline"
      message={
        hasLapsed
          ? 'Your Pro plan has ended, so the planner is read-only.'
          : 'The planner is read-only. Editing needs Pro, or a place in someone else’s household.'
      }
    />
  );
}

import type { ComponentProps, ReactElement } from 'react';
import type { ApiSchemas } from '../../types/api';
import { Avatar, ListRow } from '../ui';

interface ProfileRowProps extends Omit<ComponentProps<typeof ListRow>, 'label' | 'description'> {
  profile: ApiSchemas['Profile'];
  /** Shown after the handle. */
  status?: string;
}

export function ProfileRow({ profile, status, ...rowProps }: ProfileRowProps): ReactElement {
  const displayName = profile.displayName ?? '';
  return (
    <ListRow
      label={displayName}
      description={status ? `@${profile.handle} · ${status}` : `@${profile.handle}`}
      leading={<Avatar name={displayName} />}
      {...rowProps}
    />
  );
}

import type { ReactElement } from 'react';
import type { ApiSchemas } from '../../types/api';
import { Avatar, ListRow, type ListRowProps } from '../ui';

interface ProfileRowProps extends Omit<ListRowProps, 'label' | 'description'> {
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

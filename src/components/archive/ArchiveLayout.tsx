import type { ReactElement, ReactNode } from 'react';
import { Header, Screen } from '../ui';

interface ArchiveLayoutProps {
  children: ReactNode;
  footer?: ReactNode;
}

export function ArchiveLayout({ children, footer }: ArchiveLayoutProps): ReactElement {
  return (
    <Screen header={<Header title="Export and import" />} footer={footer}>
      {children}
    </Screen>
  );
}

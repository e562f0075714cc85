import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Header, Screen } from '../ui';

interface ArchiveLayoutProps {
  /** Screen readers do not announce a state that replaces another within one route. */
  announcement?: string;
  children: ReactNode;
  footer?: ReactNode;
}

export function ArchiveLayout({
  announcement,
  children,
  footer,
}: ArchiveLayoutProps): ReactElement {
  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <Screen header={<Header title="Export and import" />} footer={footer}>
      {children}
    </Screen>
  );
}

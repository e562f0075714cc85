import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text';

/** An inline error that screen readers announce. Renders nothing without a `message`. */
export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Text role="alert" variant="bodySmall" color="danger">
      {message}
    </Text>
  );
}

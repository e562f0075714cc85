import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { DOUBLE_TAP_INTERVAL_MS } from '../../theme';

interface DoubleTapGuardProps extends ViewProps {
  /** The interval starts on mount, or whenever this becomes true. */
  isActive?: boolean;
}

/** Ignores touches for one double-tap interval, for a control that replaces the one just tapped. */
export function DoubleTapGuard({
  isActive = true,
  style,
  ...props
}: DoubleTapGuardProps): ReactElement {
  const [hasElapsed, setHasElapsed] = useState(false);
  if (hasElapsed && !isActive) setHasElapsed(false);

  useEffect(() => {
    if (!isActive) return;
    const timeoutId = setTimeout(() => setHasElapsed(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [isActive]);

  return (
    // Flattening the view when the interval ends would reparent its children, and cancel a press.
    <View
      collapsable={false}
      style={[style, isActive && !hasElapsed && styles.blocked]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  blocked: { pointerEvents: 'none' },
});

import { usePathname } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { createThemedStyles, MAX_FONT_SCALE, radius, spacing } from '../../theme';
import { hideToast, type ToastOptions } from '../../utils/toast';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { MaxFontScaleContext, Text } from './Text';

const TOAST_CONFIG: ToastConfig = {
  success: (params) => <ToastContent icon="checkmark-circle" {...params} />,
  info: (params) => <ToastContent icon="information-circle" {...params} />,
  error: (params) => <ToastContent icon="alert-circle" {...params} />,
};

/** A newer toast reports the action that navigated, so it stays on the next screen. */
const STALE_TOAST_AGE_MS = 2000;

/** Displays the toasts of `showToast`. Render it once, after the root layout's other children. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const pathname = usePathname();
  const shownAtRef = useRef(Infinity);

  useEffect(() => {
    if (Date.now() - shownAtRef.current > STALE_TOAST_AGE_MS) hideToast();
  }, [pathname]);

  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE.compact}>
      <Toast
        config={TOAST_CONFIG}
        topOffset={insets.top + spacing.xs}
        onShow={() => (shownAtRef.current = Date.now())}
      />
    </MaxFontScaleContext>
  );
}

interface ToastContentProps extends ToastConfigParams<Pick<ToastOptions, 'action'>> {
  icon: IconName;
}

function ToastContent({
  icon,
  type,
  text1,
  props: { action },
  isVisible,
  hide,
}: ToastContentProps): ReactElement | null {
  const styles = useStyles();
  if (!text1) return null;
  return (
    // The toast covers the header's buttons, so a press dismisses it.
    <Pressable
      accessible={false}
      onPress={() => hide()}
      aria-hidden={!isVisible}
      style={[
        styles.toast,
        type === 'error' && styles.errorToast,
        !isVisible && styles.hiddenToast,
      ]}
    >
      <Icon name={icon} color="onInk" />
      <Text color="onInk" style={styles.message}>
        {text1}
      </Text>
      {action && (
        <Button
          label={action.label}
          variant="secondary"
          size="small"
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      maxWidth: '92%',
      minHeight: 52,
      padding: spacing.xs,
      paddingLeft: spacing.md,
      borderRadius: radius.lg,
      backgroundColor: colors.ink,
    },
    errorToast: { backgroundColor: colors.danger },
    hiddenToast: { pointerEvents: 'none' },
    message: { flexShrink: 1, padding: spacing.sm, paddingRight: spacing.md },
    action: { borderRadius: radius.md },
  })
);

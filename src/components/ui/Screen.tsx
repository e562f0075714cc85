import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, MAX_FONT_SCALE, spacing } from '../../theme';
import { MaxFontScaleContext } from './Text';

/** An element that every `Screen` lays out between its content and its footer or the tab bar. */
export const ScreenAccessoryContext = createContext<ReactNode>(null);

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when `children` contains its own list; the content then has no padding. */
  isScrollable?: boolean;
  isAccessoryHidden?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  children,
  header,
  footer,
  isScrollable = true,
  isAccessoryHidden = false,
  contentStyle,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const accessory = useContext(ScreenAccessoryContext);
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [bottomBarHeight, setBottomBarHeight] = useState(0);
  // Inside the tab navigator, the tab bar already covers the bottom inset.
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!isScrollable}
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View style={[styles.fill, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
        <MaxFontScaleContext value={MAX_FONT_SCALE.compact}>{header}</MaxFontScaleContext>
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={bottomBarHeight + FOCUSED_INPUT_MARGIN}
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
            contentContainerStyle={[styles.scrollContent, contentStyle]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        <KeyboardStickyView
          enabled={isScrollable}
          offset={{ opened: tabBarHeight ?? insets.bottom }}
          onLayout={(event) => setBottomBarHeight(event.nativeEvent.layout.height)}
        >
          <MaxFontScaleContext value={MAX_FONT_SCALE.compact}>
            {!isAccessoryHidden && accessory}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </MaxFontScaleContext>
        </KeyboardStickyView>
      </View>
    </KeyboardAvoidingView>
  );
}

/** Space below the caret for the input's padding and its error message. */
const FOCUSED_INPUT_MARGIN = 48;

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    fill: { flex: 1 },
    scrollContent: {
      flexGrow: 1,
      gap: spacing.md,
      paddingHorizontal: spacing.md,
      paddingTop: spacing.sm,
      paddingBottom: spacing.xl,
    },
    footer: {
      gap: spacing.sm,
      padding: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
      backgroundColor: colors.background,
    },
  })
);

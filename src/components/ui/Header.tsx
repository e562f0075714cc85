import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { navigateBack } from '../../utils/navigation';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title?: string;
  /** The destination of the back button when there is no history. */
  fallbackHref?: Href;
  backVariant?: 'back' | 'close';
  actions?: ReactNode;
}

/** The header of a pushed screen. */
export function Header({
  title,
  fallbackHref,
  backVariant = 'back',
  actions,
}: HeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <IconButton
        icon={backVariant === 'back' ? 'chevron-back' : 'close'}
        label={backVariant === 'back' ? 'Back' : 'Close'}
        onPress={() => navigateBack(fallbackHref)}
      />
      <CenteredTitle title={title} />
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

interface FormHeaderProps {
  title: string;
  onCancel: () => void;
  onSave: () => void;
  cancelLabel?: string;
  isSaving?: boolean;
}

export function FormHeader({
  title,
  onCancel,
  onSave,
  cancelLabel = 'Cancel',
  isSaving,
}: FormHeaderProps): ReactElement {
  return (
    <View style={[styles.header, styles.formHeader]}>
      <Button
        label={cancelLabel}
        variant="plain"
        size="small"
        isDisabled={isSaving}
        onPress={onCancel}
      />
      <CenteredTitle title={title} />
      <Button label="Save" size="small" isLoading={isSaving} onPress={onSave} />
    </View>
  );
}

interface TabHeaderProps {
  title: string;
  actions?: ReactNode;
}

/** The header of a tab's root screen. */
export function TabHeader({ title, actions }: TabHeaderProps): ReactElement {
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <Text role="heading" variant="display" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

function CenteredTitle({ title }: { title?: string }): ReactElement {
  return (
    <View style={styles.title}>
      {title ? (
        <Text role="heading" variant="heading" align="center" numberOfLines={1}>
          {title}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingHorizontal: spacing.xs,
  },
  formHeader: { paddingLeft: 0, paddingRight: spacing.md },
  tabHeader: { paddingLeft: spacing.md, paddingRight: spacing.sm },
  title: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', minWidth: MIN_TOUCH_SIZE },
});

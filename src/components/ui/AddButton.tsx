import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Button } from './Button';
import type { IconName } from './Icon';

interface AddButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function AddButton({ icon = 'add', style, ...props }: AddButtonProps): ReactElement {
  const styles = useStyles();
  return <Button variant="plain" icon={icon} style={[styles.button, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    button: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
  })
);

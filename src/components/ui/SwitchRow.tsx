import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useColors } from '../../theme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'label' | 'description' | 'isDisabled'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function SwitchRow({
  isChecked,
  onChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.label}
          value={isChecked}
          disabled={isDisabled}
          onValueChange={onChange}
          thumbColor={colors.switchThumb}
          trackColor={{ false: colors.switchTrackOff, true: colors.switchTrackOn }}
          ios_backgroundColor={colors.switchTrackOff}
        />
      }
    />
  );
}

import { useState, type ReactElement } from 'react';
import { ActionSheet, type SheetAction } from './ActionSheet';
import type { IconName } from './Icon';
import { IconButton, type IconButtonProps } from './IconButton';

interface MenuButtonProps extends Pick<IconButtonProps, 'label' | 'variant' | 'isDisabled'> {
  sheetTitle: string;
  actions: SheetAction[];
  icon?: IconName;
}

/** An `IconButton` that opens an `ActionSheet`. */
export function MenuButton({
  sheetTitle,
  actions,
  icon = 'ellipsis-horizontal',
  ...buttonProps
}: MenuButtonProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton icon={icon} onPress={() => setIsSheetOpen(true)} {...buttonProps} />
      <ActionSheet
        title={sheetTitle}
        actions={actions}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

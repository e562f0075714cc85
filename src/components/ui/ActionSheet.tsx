import type { ReactElement } from 'react';
import { ListGroup } from './ListGroup';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction extends Pick<
  ListRowProps,
  'label' | 'description' | 'icon' | 'isDestructive' | 'isDisabled'
> {
  onPress: () => void;
}

interface ActionSheetProps extends Omit<SheetProps, 'children'> {
  actions: SheetAction[];
}

/** A sheet of actions that closes when one is pressed. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            {...action}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

import type { ReactElement } from 'react';
import { useUpdateUser } from '../../hooks/account/useAccount';
import { showErrorToast } from '../../hooks/ui/showErrorToast';
import { useCurrentUser } from '../../hooks/useSession';
import { ListGroup, SwitchRow } from '../ui';

export function SharingSwitch(): ReactElement {
  const { shareCookbook } = useCurrentUser();
  const { mutate: updateUser, isPending, variables } = useUpdateUser();
  return (
    <ListGroup>
      <SwitchRow
        label="Share my cookbook"
        description={
          shareCookbook
            ? 'Friends can read and copy your recipes, but not your transcripts.'
            : 'Your cookbook is private. Turn this on to let friends read it.'
        }
        isChecked={isPending ? Boolean(variables.shareCookbook) : shareCookbook}
        isDisabled={isPending}
        onChange={(isChecked) =>
          updateUser({ shareCookbook: isChecked }, { onError: showErrorToast })
        }
      />
    </ListGroup>
  );
}

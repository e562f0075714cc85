import { useQueryClient } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ListGroup, ListRow, SwitchRow } from '../../src/components/ui';
import { getApiQueryKey } from '../../src/hooks/useApiQuery';
import type { FakeBilling } from '../standIns/billing';
import { PanelSection } from './PanelSection';

export function BillingSection({ billing }: { billing: FakeBilling }): ReactElement {
  const { store } = billing;
  const { isFailing, receipt } = useStore(store);
  const queryClient = useQueryClient();

  const actions = [
    { label: 'Renew for a month', changeStore: billing.renewSubscription },
    { label: 'Expire now', changeStore: billing.expireSubscription },
    {
      label: 'Switch to a new store account',
      changeStore: () => store.setState({ receipt: null }),
    },
  ];

  /** The app otherwise reads the store only when it returns to the foreground. */
  async function applyStoreChange(changeStore: () => void): Promise<void> {
    changeStore();
    await queryClient.invalidateQueries({ queryKey: getApiQueryKey('billing') });
  }

  return (
    <PanelSection title="Store">
      <ListGroup
        footnote={
          receipt
            ? `Receipt: ${receipt.tier} until ${format(receipt.expiresAt, 'PPp')}`
            : 'No purchase yet.'
        }
      >
        <SwitchRow
          label="Fail every call"
          isChecked={isFailing}
          onChange={(isChecked) => store.setState({ isFailing: isChecked })}
        />
        {actions.map(({ label, changeStore }) => (
          <ListRow
            key={label}
            label={label}
            trailing={null}
            isDisabled={!receipt}
            onPress={() => applyStoreChange(changeStore)}
          />
        ))}
      </ListGroup>
    </PanelSection>
  );
}

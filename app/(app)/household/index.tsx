import type { ReactElement } from 'react';
import { HouseholdDetails } from '../../../src/components/household/HouseholdDetails';
import { HouseholdSetup } from '../../../src/components/household/HouseholdSetup';
import { Header, QueryContent, Screen } from '../../../src/components/ui';
import { useHousehold } from '../../../src/hooks/household/useHousehold';

export default function HouseholdScreen(): ReactElement {
  const householdQuery = useHousehold();
  return (
    <Screen header={<Header title="Household" />}>
      <QueryContent query={householdQuery}>
        {(household) =>
          household ? <HouseholdDetails household={household} /> : <HouseholdSetup />
        }
      </QueryContent>
    </Screen>
  );
}

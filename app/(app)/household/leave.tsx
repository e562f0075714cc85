import type { ReactElement } from 'react';
import { LeaveForm } from '../../../src/components/household/LeaveForm';
import { Header, QueryContent, Screen } from '../../../src/components/ui';
import { useLeaveOptions } from '../../../src/hooks/household/useHousehold';

export default function LeaveHouseholdScreen(): ReactElement {
  const optionsQuery = useLeaveOptions();
  return (
    <Screen header={<Header title="Leave household" />}>
      <QueryContent query={optionsQuery}>
        {(options) => <LeaveForm initialOptions={options} />}
      </QueryContent>
    </Screen>
  );
}

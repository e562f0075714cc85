import type { ReactElement } from 'react';
import { TimerList } from '../../src/components/timers/TimerList';
import { Header, Screen } from '../../src/components/ui';

export default function TimersScreen(): ReactElement {
  return (
    <Screen header={<Header title="Timers" />} isAccessoryHidden>
      <TimerList />
    </Screen>
  );
}

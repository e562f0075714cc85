import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { SegmentedControl } from '../../src/components/ui';
import type { FakeNetwork, NetworkMode } from '../standIns/network';
import { PanelSection } from './PanelSection';

const MODE_OPTIONS: { label: string; value: NetworkMode }[] = [
  { label: 'Online', value: 'online' },
  { label: 'Offline', value: 'offline' },
  { label: 'Time out', value: 'unresponsive' },
];

export function NetworkSection({ network }: { network: FakeNetwork }): ReactElement {
  const currentMode = useStore(network.store, (state) => state.mode);

  return (
    <PanelSection title="Network">
      <SegmentedControl
        label="Network"
        options={MODE_OPTIONS}
        value={currentMode}
        onChange={(mode) => network.store.setState({ mode })}
      />
    </PanelSection>
  );
}

import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ListGroup, SwitchRow } from '../../src/components/ui';
import type { FakePhotoPicker } from '../standIns/photoPicker';
import { PanelSection } from './PanelSection';

export function CameraSection({ photoPicker }: { photoPicker: FakePhotoPicker }): ReactElement {
  const isCameraAllowed = useStore(photoPicker.store, (state) => state.isCameraAllowed);

  return (
    <PanelSection title="Camera">
      <ListGroup>
        <SwitchRow
          label="Deny the camera"
          isChecked={!isCameraAllowed}
          onChange={(isDenied) => photoPicker.store.setState({ isCameraAllowed: !isDenied })}
        />
      </ListGroup>
    </PanelSection>
  );
}

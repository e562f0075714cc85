import type { ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
import { Button, EmptyState } from '../ui';

export function MicrophoneDenied(): ReactElement {
  const { systemSettings } = useServices();
  return (
    <EmptyState
      drawing="microphone"
      title="The microphone is off"
      message="Allow it in Settings to dictate. Your voice stays on this phone and is never saved."
    >
      <Button
        label="Open Settings"
        icon="settings-outline"
        onPress={systemSettings.openAppSettings}
      />
    </EmptyState>
  );
}

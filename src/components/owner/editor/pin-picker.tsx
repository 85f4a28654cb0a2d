import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { FieldRow } from '@/components/ui/field-row';
import { Notice } from '@/components/ui/notice';
import { Column } from '@/components/ui/stack';
import { spacing } from '@/constants/theme';
import { useServices } from '@/services/context';
import type { MapPosition } from '@/services/map';
import { playSelectionHaptic } from '@/utils/haptics';

import { CoordinatesSheet } from './coordinates-sheet';
import { PinMap, type PinMapHandle } from './pin-map';

interface PinPickerProps {
  pin: MapPosition | null;
  error?: string;
  onChange: (position: MapPosition) => void;
}

/** Sets the pin by a tap on the map, from the phone's position, or from typed coordinates. */
export function PinPicker({ pin, error, onChange }: PinPickerProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const { location, system } = useServices();
  const mapRef = useRef<PinMapHandle>(null);
  const isAwaitingPositionRef = useRef(false);
  const [locationStatus, setLocationStatus] = useState<'pending' | 'failed'>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function movePin(position: MapPosition): void {
    playSelectionHaptic();
    isAwaitingPositionRef.current = false;
    setLocationStatus(undefined);
    onChange(position);
  }

  function movePinAndCamera(position: MapPosition): void {
    movePin(position);
    mapRef.current?.showPosition(position);
  }

  async function locatePhone(): Promise<void> {
    isAwaitingPositionRef.current = true;
    setLocationStatus('pending');
    const position = await location.getCurrentPosition();
    // A GPS fix can take many seconds, and a pin that was placed meanwhile has priority.
    if (!isAwaitingPositionRef.current) {
      return;
    }
    if (position) {
      movePinAndCamera(position);
    } else {
      setLocationStatus('failed');
    }
  }

  return (
    <Column gap="sm">
      <PinMap ref={mapRef} pin={pin} onPress={movePin} />
      <FieldError message={error} />
      {locationStatus === 'failed' && (
        <Notice
          tone="warning"
          message={t('location.locationFailed')}
          actionLabel={t('common:actions.openSettings')}
          onAction={system.openSettings}
        />
      )}
      <FieldRow>
        <Button
          label={t('location.myLocation')}
          icon="locate"
          variant="tinted"
          size="small"
          isBusy={locationStatus === 'pending'}
          onPress={locatePhone}
          style={styles.button}
        />
        <Button
          label={t('location.coordinates')}
          icon="edit"
          variant="tinted"
          size="small"
          onPress={() => setIsSheetOpen(true)}
          style={styles.button}
        />
      </FieldRow>
      <CoordinatesSheet
        isOpen={isSheetOpen}
        onConfirm={movePinAndCamera}
        onClose={() => setIsSheetOpen(false)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.xs },
});

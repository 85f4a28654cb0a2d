import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { shadows, sizes, spacing } from '@/constants/theme';
import { useUserLocation } from '@/hooks/use-user-location';
import type { MapPosition } from '@/services/map';

/** The strip below the controls that stays free for the map's logo and attribution. */
const ATTRIBUTION_HEIGHT = 40;

/** The height of the buttons and the strip below them. */
export const MAP_CONTROLS_HEIGHT = sizes.touchTarget + ATTRIBUTION_HEIGHT;

interface MapControlsProps {
  bottomInset: number;
  notice: ReactNode;
  /** Without it, the locate button is hidden. */
  onLocate?: (position: MapPosition) => void;
}

export function MapControls({ bottomInset, notice, onLocate }: MapControlsProps): ReactElement {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  const userLocation = useUserLocation();

  async function locateUser(): Promise<void> {
    const position = await userLocation.requestPosition();
    if (position) {
      onLocate?.(position);
    }
  }

  return (
    <Column gap="md" style={[styles.controls, { bottom: bottomInset + ATTRIBUTION_HEIGHT }]}>
      {notice}
      <Row justify="space-between" style={styles.buttons}>
        <Button
          label={t('map.showList')}
          icon="list"
          variant="dark"
          size="small"
          onPress={() => navigation.goBack()}
          style={shadows.floating}
        />
        {onLocate && userLocation.isAvailable && (
          <IconButton icon="locate" label={t('map.locate')} onPress={locateUser} />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    start: spacing.gutter,
    end: spacing.gutter,
    pointerEvents: 'box-none',
  },
  buttons: { pointerEvents: 'box-none' },
});

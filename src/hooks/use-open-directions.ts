import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { showToast } from '@/components/ui/toast';
import type { MapPosition } from '@/services/map';
import { getDirectionsUrl } from '@/utils/map-links';

export function useOpenDirections(destination: MapPosition): () => void {
  const { t } = useTranslation('property');
  return () => {
    Linking.openURL(getDirectionsUrl(destination)).catch(() =>
      showToast(t('location.noMapsApp'), 'error'),
    );
  };
}

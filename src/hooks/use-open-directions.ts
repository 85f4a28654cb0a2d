import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { MapPosition } from '@/services/map';
import { getDirectionsUrl } from '@/utils/map-links';

import { useAsyncAction } from './use-async-action';

export function useOpenDirections(destination: MapPosition): () => void {
  const { t } = useTranslation('property');
  const [openDirections] = useAsyncAction(
    () => Linking.openURL(getDirectionsUrl(destination)),
    t('location.noMapsApp'),
  );
  return openDirections;
}

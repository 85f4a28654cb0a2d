import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useAsyncAction } from './use-async-action';

export function useStartCall(phone: string | undefined): () => void {
  const { t } = useTranslation('errors');
  const [startCall] = useAsyncAction(() => Linking.openURL(`tel:${phone}`), t('callUnavailable'));
  return startCall;
}

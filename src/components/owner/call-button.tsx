import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { useAsyncAction } from '@/hooks/use-async-action';

interface CallButtonProps {
  name: string;
  phone: string;
}

export function CallButton({ name, phone }: CallButtonProps): ReactElement {
  const { t } = useTranslation('owner');
  const [startCall] = useAsyncAction(
    () => Linking.openURL(`tel:${phone}`),
    t('contact.callFailed'),
  );

  return (
    <IconButton
      icon="phone"
      variant="tinted"
      label={t('contact.call', { name })}
      onPress={startCall}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { useStartCall } from '@/hooks/use-start-call';

interface CallButtonProps {
  name: string;
  phone: string;
}

export function CallButton({ name, phone }: CallButtonProps): ReactElement {
  const { t } = useTranslation('owner');
  const startCall = useStartCall(phone);

  return (
    <IconButton
      icon="phone"
      variant="tinted"
      label={t('contact.call', { name })}
      onPress={startCall}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { useFormat } from '@/hooks/use-format';
import { useIsOnline } from '@/hooks/use-is-online';
import type { Passkey } from '@/store/api';
import { getMuscatDate } from '@/utils/dates';

interface PasskeyRowProps {
  passkey: Passkey;
  onRemove: () => void;
}

export function PasskeyRow({ passkey, onRemove }: PasskeyRowProps): ReactElement {
  const { t } = useTranslation('account');
  const { formatLongDate } = useFormat();
  const isOnline = useIsOnline();
  const name = passkey.name || t('passkeys.unnamed');
  const date = formatLongDate(getMuscatDate(passkey.lastUsedAt ?? passkey.createdAt));
  return (
    <ListRow
      icon="keyFilled"
      tone="neutral"
      title={name}
      subtitle={t(passkey.lastUsedAt ? 'passkeys.lastUsedOn' : 'passkeys.addedOn', { date })}
      end={
        <IconButton
          icon="trash"
          variant="plain"
          color="danger"
          label={t('passkeys.removeLabel', { name })}
          disabled={!isOnline}
          onPress={onRemove}
        />
      }
    />
  );
}

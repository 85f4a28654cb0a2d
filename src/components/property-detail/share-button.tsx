import * as Clipboard from 'expo-clipboard';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PropertyHeading } from '@/components/booking/property-heading';
import { IconButton } from '@/components/ui/icon-button';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useFormat } from '@/hooks/use-format';
import { useServices } from '@/services/context';
import type { Property } from '@/store/api';

export function ShareButton({ property }: { property: Property }): ReactElement {
  const { t } = useTranslation(['property', 'common']);
  const { formatName } = useFormat();
  const { shareSheet } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const url = property.shareUrl;

  const [shareLink] = useAsyncAction(async () => {
    setIsSheetOpen(false);
    await shareSheet.shareText(t('share.message', { name: formatName(property), url }));
  }, t('share.error'));

  const [copyLink] = useAsyncAction(async () => {
    setIsSheetOpen(false);
    await Clipboard.setStringAsync(url);
    showToast(t('share.linkCopied'), 'success');
  }, t('share.error'));

  return (
    <>
      <IconButton
        icon="share"
        label={t('common:actions.share')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={t('share.title')}>
        <PropertyHeading property={property} />
        <ListGroup>
          <ListRow icon="sendFilled" title={t('share.send')} onPress={shareLink} />
          <ListRow icon="link" tone="green" title={t('share.copyLink')} onPress={copyLink} />
        </ListGroup>
      </Sheet>
    </>
  );
}

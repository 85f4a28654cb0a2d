import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/state/offline-banner';
import { Notice } from '@/components/ui/notice';
import { useIsOnline } from '@/hooks/use-is-online';
import type { QueryResult } from '@/hooks/use-paged-list';
import type { MapPinList } from '@/store/api';

export function PinsLoadingNotice(): ReactElement {
  const { t } = useTranslation('search');
  return <Notice icon="search" message={t('map.loading')} />;
}

interface MapNoticeProps {
  pinsQuery: QueryResult<MapPinList> & { isLoading: boolean };
  hasMapError: boolean;
  onReloadMap: () => void;
  onShowOman: () => void;
}

/** Explains why the map shows no tiles or no pins. */
export function MapNotice({
  pinsQuery,
  hasMapError,
  onReloadMap,
  onShowOman,
}: MapNoticeProps): ReactElement | null {
  const { t } = useTranslation(['search', 'common']);
  const isOnline = useIsOnline();

  if (!isOnline) {
    return <OfflineBanner message={t('results.offline')} />;
  }
  if (hasMapError) {
    return (
      <Notice
        tone="warning"
        icon="map"
        title={t('map.unavailableTitle')}
        message={t('map.unavailableHint')}
        actionLabel={t('common:actions.retry')}
        onAction={onReloadMap}
      />
    );
  }
  if (pinsQuery.isLoading) {
    return <PinsLoadingNotice />;
  }
  if (pinsQuery.error) {
    return (
      <Notice
        tone="danger"
        message={t('map.pinsError')}
        actionLabel={t('common:actions.retry')}
        onAction={pinsQuery.refetch}
      />
    );
  }
  if (pinsQuery.currentData?.items.length === 0) {
    return (
      <Notice message={t('map.empty')} actionLabel={t('map.showOman')} onAction={onShowOman} />
    );
  }
  return null;
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListGroup, ListRow } from '@/components/ui/list-row';
import { colors } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useIsSignedIn } from '@/hooks/use-current-user';
import { useOpenLegalPage } from '@/hooks/use-open-legal-page';
import { shareDataExport } from '@/store/data-export';
import { useAppDispatch } from '@/store/hooks';

function DataExportRow(): ReactElement {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const [exportData, isExporting] = useAsyncAction(() => dispatch(shareDataExport()));
  return (
    <ListRow
      icon="download"
      tone="orange"
      title={t('about.downloadData')}
      end={isExporting && <ActivityIndicator aria-hidden color={colors.primary} />}
      hasChevron={false}
      disabled={isExporting}
      onPress={exportData}
    />
  );
}

export function AboutGroup(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const openLegalPage = useOpenLegalPage();
  const isSignedIn = useIsSignedIn();
  return (
    <ListGroup title={t('groups.about')}>
      <ListRow
        icon="documentFilled"
        title={t('about.terms')}
        onPress={() => openLegalPage('terms')}
      />
      <ListRow
        icon="shieldFilled"
        tone="green"
        title={t('about.privacy')}
        onPress={() => openLegalPage('privacy')}
      />
      <ListRow
        icon="heartFilled"
        tone="pink"
        title={t('licences.title')}
        onPress={() => navigation.navigate('Licences')}
      />
      {isSignedIn && <DataExportRow />}
    </ListGroup>
  );
}

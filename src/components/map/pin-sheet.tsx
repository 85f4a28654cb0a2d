import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { commonSheetProps, SheetHandle } from '@/components/ui/sheet-parts';
import { Column } from '@/components/ui/stack';
import { shadows, spacing } from '@/constants/theme';
import { useBarOffset } from '@/hooks/use-bottom-inset';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { toApiError, useListPropertiesByIdQuery } from '@/store/api';
import { getStayCriteria, type SearchCriteria } from '@/utils/search-criteria';

import { PinCard, PinCardSkeleton } from './pin-card';

/** The sheet's approximate height above the bottom inset, with a two-line name at 100% text. */
export const PIN_SHEET_HEIGHT = 204;

interface PinContentProps {
  propertyId: string;
  criteria: SearchCriteria;
}

function PinContent({ propertyId, criteria }: PinContentProps): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const { currentData, error, isFetching, refetch } = useListPropertiesByIdQuery({
    ids: [propertyId],
    ...getStayCriteria(criteria),
  });

  if (currentData) {
    const [property] = currentData.items;
    return property ? (
      <PinCard property={property.card} criteria={criteria} />
    ) : (
      <Notice tone="neutral" message={t('map.propertyUnavailable')} />
    );
  }
  if (error && !isFetching) {
    return (
      <Notice
        tone="danger"
        message={toApiError(error).message}
        actionLabel={t('common:actions.retry')}
        onAction={refetch}
      />
    );
  }
  return <PinCardSkeleton />;
}

interface PinSheetProps extends PinContentProps {
  onClose: () => void;
  onHeightChange: (height: number) => void;
}

/** The card of the selected pin. The sheet is not modal, so the map stays interactive. */
export function PinSheet({
  onClose,
  onHeightChange,
  ...contentProps
}: PinSheetProps): ReactElement {
  const paddingBottom = useBarOffset() + spacing.sm;
  useHardwareBack(true, onClose);

  return (
    <BottomSheet
      {...commonSheetProps}
      handleComponent={null}
      backgroundStyle={shadows.floating}
      enablePanDownToClose
      onClose={onClose}
    >
      <BottomSheetView onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}>
        <Column gap="xs" style={[styles.content, { paddingBottom }]}>
          <SheetHandle />
          <PinContent {...contentProps} />
        </Column>
      </BottomSheetView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
});

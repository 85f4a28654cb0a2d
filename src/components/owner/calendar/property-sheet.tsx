import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
import { useFormat } from '@/hooks/use-format';
import type { OwnerProperty } from '@/store/api';
import { playSelectionHaptic } from '@/utils/haptics';
import { joinDetails } from '@/utils/text';

import { PropertyRow } from './property-row';

interface PropertySheetProps {
  isOpen: boolean;
  properties: OwnerProperty[];
  selectedId: string;
  onSelect: (propertyId: string) => void;
  onClose: () => void;
}

export function PropertySheet({
  isOpen,
  properties,
  selectedId,
  onSelect,
  onClose,
}: PropertySheetProps): ReactElement {
  const { t } = useTranslation(['calendar', 'owner']);
  const { formatWilayat } = useFormat();

  function selectProperty(propertyId: string): void {
    playSelectionHaptic();
    onSelect(propertyId);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('switcher.title')}>
      <Column role="radiogroup" aria-label={t('switcher.title')} gap="sm">
        {properties.map((property) => {
          const { id, status, wilayat } = property;
          const isSelected = id === selectedId;
          return (
            <PropertyRow
              key={id}
              role="radio"
              aria-checked={isSelected}
              property={property}
              details={joinDetails(t(`owner:status.${status}`), wilayat && formatWilayat(wilayat))}
              icon={isSelected ? 'checkCircleFilled' : undefined}
              isSelected={isSelected}
              onPress={() => selectProperty(id)}
            />
          );
        })}
      </Column>
    </Sheet>
  );
}

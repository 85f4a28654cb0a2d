import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { OptionList } from '@/components/ui/option-list';
import { SectionHeader } from '@/components/ui/section-header';
import { Sheet } from '@/components/ui/sheet';
import { Column, Row } from '@/components/ui/stack';
import { governorates, wilayatsByGovernorate } from '@/constants/vocabulary';
import { useFormat } from '@/hooks/use-format';
import type { Location } from '@/store/api';

interface WilayatSheetProps {
  isOpen: boolean;
  selectedWilayat: string | undefined;
  nearestLocations: Location[];
  onSelect: (location: Location) => void;
  onClose: () => void;
}

/** Lists the wilayats nearest to the pin, then all wilayats by governorate. */
export function WilayatSheet({
  isOpen,
  selectedWilayat,
  nearestLocations,
  onSelect,
  onClose,
}: WilayatSheetProps): ReactElement {
  const { t } = useTranslation(['editor', 'vocabulary']);
  const { formatLocation, formatWilayat } = useFormat();
  const nearestOptions = nearestLocations.map((location) => ({
    value: location.wilayat,
    label: formatLocation(location),
    icon: 'pin' as const,
  }));

  function selectNearest(wilayat: string | undefined): void {
    const location = nearestLocations.find((candidate) => candidate.wilayat === wilayat);
    if (location) {
      onSelect(location);
    }
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('location.chooseWilayat')} isFullHeight>
      {nearestLocations.length > 0 && (
        <Column gap="sm">
          <SectionHeader title={t('location.nearest')} />
          <OptionList
            label={t('location.nearest')}
            options={nearestOptions}
            value={selectedWilayat}
            onChange={selectNearest}
          />
        </Column>
      )}
      {governorates.map((governorate) => (
        <Column key={governorate} gap="sm">
          <SectionHeader title={t(`vocabulary:governorate.${governorate}`)} />
          <Row role="radiogroup" gap="sm" isWrapping>
            {wilayatsByGovernorate[governorate].map((wilayat) => (
              <Chip
                key={wilayat}
                role="radio"
                label={formatWilayat(wilayat)}
                isSelected={wilayat === selectedWilayat}
                onPress={() => onSelect({ governorate, wilayat })}
              />
            ))}
          </Row>
        </Column>
      ))}
    </Sheet>
  );
}

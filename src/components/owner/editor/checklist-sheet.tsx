import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { SheetState } from '@/hooks/use-sheet-state';
import type { FieldError } from '@/store/api';
import { getStepOfField, sortErrorsByStep } from '@/utils/editor-steps';

import { stepIcons } from './stepper';

interface ChecklistSheetProps {
  sheet: SheetState<FieldError[]>;
  /** Receives all errors, with the selected one first. */
  onSelect: (errors: FieldError[]) => void;
}

export function ChecklistSheet({ sheet, onSelect }: ChecklistSheetProps): ReactElement {
  const { t } = useTranslation('editor');
  const errors = sortErrorsByStep(sheet.item ?? []);

  function selectError(selectedError: FieldError): void {
    sheet.close();
    onSelect([selectedError, ...errors.filter((error) => error !== selectedError)]);
  }

  return (
    <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={t('checklist.title')}>
      <Text color="secondary">{t('checklist.hint')}</Text>
      <ListGroup>
        {errors.map((error) => {
          const step = getStepOfField(error.field);
          return (
            <ListRow
              key={error.code}
              icon={step && stepIcons[step]}
              tone="orange"
              title={error.message}
              subtitle={step && t(`steps.${step}`)}
              onPress={() => selectError(error)}
            />
          );
        })}
      </ListGroup>
    </Sheet>
  );
}

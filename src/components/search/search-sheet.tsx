import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { SheetHeader, SheetModal } from '@/components/ui/sheet-modal';
import { SheetHandle } from '@/components/ui/sheet-parts';
import { sizes, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useSearchSummary } from '@/hooks/use-search-summary';
import { countNights } from '@/utils/dates';
import type { SearchCriteria } from '@/utils/search-criteria';

import { type SearchStep, STEP_SWITCH_HEIGHT, StepSwitch } from './step-switch';
import { WhenStep } from './when-step';
import { WhereStep } from './where-step';
import { WhoStep } from './who-step';

const buttonVariants = { where: 'primary', when: 'success', who: 'accent' } as const;

interface StepFooterProps {
  step: SearchStep;
  criteria: SearchCriteria;
  onNext: () => void;
}

function StepFooter({ step, criteria, onNext }: StepFooterProps): ReactElement {
  const { t } = useTranslation(['search', 'common', 'vocabulary']);
  const { formatDateRange } = useFormat();
  const summary = useSearchSummary(criteria);
  const { startDate, endDate } = criteria;
  const hasNights = step === 'when' && startDate && endDate && startDate < endDate;
  return (
    <ActionBar
      title={
        hasNights
          ? t('vocabulary:count.nights', { count: countNights(startDate, endDate) })
          : summary.title
      }
      subtitle={hasNights ? formatDateRange(startDate, endDate) : summary.subtitle}
    >
      <Button
        label={t(step === 'who' ? 'sheet.submit' : 'common:actions.next')}
        icon={step === 'who' ? 'search' : undefined}
        variant={buttonVariants[step]}
        onPress={onNext}
      />
    </ActionBar>
  );
}

interface SearchSheetProps {
  isOpen: boolean;
  onClose: () => void;
  initialStep: SearchStep;
  initialCriteria: SearchCriteria;
  onSubmit: (criteria: SearchCriteria) => void;
}

/** The Where, When, Who sheet. It edits a draft, which takes effect only through `onSubmit`. */
export function SearchSheet({
  isOpen,
  onClose,
  initialStep,
  initialCriteria,
  onSubmit,
}: SearchSheetProps): ReactElement {
  const { t } = useTranslation('search');
  const isShortWindow = useIsShortWindow();
  const [step, setStep] = useState(initialStep);
  const [criteria, setCriteria] = useState(initialCriteria);
  const {
    where = t('summary.anywhere'),
    when = t('sheet.when.empty'),
    who = t('sheet.who.empty'),
  } = useSearchSummary(criteria);

  function changeCriteria(changes: SearchCriteria): void {
    setCriteria((current) => ({ ...current, ...changes }));
  }

  function showStep(nextStep: SearchStep): void {
    Keyboard.dismiss();
    setStep(nextStep);
  }

  function submitSearch(): void {
    onClose();
    onSubmit(criteria);
  }

  const completeStep = {
    where: () => showStep('when'),
    when: () => showStep('who'),
    who: submitSearch,
  }[step];

  return (
    <SheetModal
      isOpen={isOpen}
      onClose={onClose}
      label={t('sheet.submit')}
      isFullHeight
      topMargin={isShortWindow ? spacing.sm : sizes.header + spacing.sm}
      handleComponent={null}
      backgroundStyle={styles.background}
    >
      <StepSwitch step={step} values={{ where, when, who }} onChange={showStep} />
      <SheetHandle />
      <SheetHeader title={t(`sheet.${step}.title`)} onClose={onClose} />
      <BottomSheetScrollView
        key={step}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {step === 'where' && (
          <WhereStep
            criteria={criteria}
            onChange={changeCriteria}
            onNext={completeStep}
            onSubmit={submitSearch}
          />
        )}
        {step === 'when' && <WhenStep criteria={criteria} onChange={changeCriteria} />}
        {step === 'who' && <WhoStep criteria={criteria} onChange={changeCriteria} />}
      </BottomSheetScrollView>
      <StepFooter step={step} criteria={criteria} onNext={completeStep} />
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  // The switch is part of the sheet, but floats above its background.
  background: { marginTop: STEP_SWITCH_HEIGHT },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});

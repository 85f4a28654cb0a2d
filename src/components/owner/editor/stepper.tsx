import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { Seal } from '@/components/ui/seal';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, fontScaleLimits, sizes, spacing } from '@/constants/theme';
import type { OwnerProperty } from '@/store/api';
import { type EditorStep, editorSteps, getStepStatus, type StepStatus } from '@/utils/editor-steps';

export const STEP_SEAL_SIZE = 36;
const MIN_STEP_WIDTH = '16%';

export const stepIcons: Record<EditorStep, IconName> = {
  basics: 'homeFilled',
  location: 'pinFilled',
  amenities: 'starFilled',
  prices: 'walletFilled',
  photos: 'galleryFilled',
  rules: 'documentFilled',
};

const sealsByStatus: Record<StepStatus, ComponentProps<typeof Seal>> = {
  current: { tone: 'primary' },
  complete: { tone: 'green', icon: 'check' },
  incomplete: { tone: 'orange', icon: 'warningFilled', variant: 'tinted' },
  upcoming: { tone: 'neutral', variant: 'tinted' },
};

/** Half of the line that leaves a step with `status`. It is invisible without a status. */
function Connector({ status }: { status?: StepStatus }): ReactElement {
  return (
    <View
      style={[styles.connector, status && styles.pending, status === 'complete' && styles.complete]}
    />
  );
}

interface StepperProps {
  currentStep: EditorStep;
  property: OwnerProperty | undefined;
  onSelect: (step: EditorStep) => void;
}

export function Stepper({ currentStep, property, onSelect }: StepperProps): ReactElement {
  const { t } = useTranslation('editor');
  const items = editorSteps.map((step) => ({
    step,
    status: getStepStatus(step, currentStep, property),
  }));

  return (
    <Row role="tablist" style={styles.stepper}>
      {items.map(({ step, status }, index) => {
        const isCurrent = status === 'current';
        return (
          <Touchable
            key={step}
            role="tab"
            aria-label={t(`steps.${step}`)}
            aria-selected={isCurrent}
            accessibilityHint={status === 'incomplete' ? t('steps.incomplete') : undefined}
            onPress={() => onSelect(step)}
            style={styles.step}
          >
            <Row style={styles.connectors}>
              <Connector status={items[index - 1]?.status} />
              <Connector status={items[index + 1] && status} />
            </Row>
            <Seal icon={stepIcons[step]} size={STEP_SEAL_SIZE} {...sealsByStatus[status]} />
            <Text
              variant="footnote"
              weight={isCurrent ? 'semibold' : 'regular'}
              color={isCurrent ? 'primary' : 'secondary'}
              isCentered
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={fontScaleLimits.repeated}
              style={styles.label}
            >
              {t(`steps.${step}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  // With wider gutters, the longest label would not fit its step on a small phone.
  stepper: { paddingHorizontal: spacing.xxs, paddingTop: spacing.sm, paddingBottom: spacing.md },
  // Steps have nearly equal widths, and the remainder goes to the longest labels.
  step: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    minWidth: MIN_STEP_WIDTH,
  },
  label: { paddingHorizontal: spacing.xxs },
  connectors: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    height: STEP_SEAL_SIZE,
    gap: STEP_SEAL_SIZE,
  },
  connector: { flex: 1, height: sizes.outline },
  pending: { backgroundColor: colors.border },
  complete: { backgroundColor: colors.green },
});

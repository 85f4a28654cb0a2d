import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { stepSwitchPath } from '@/constants/brand-paths';
import { colors, fontScaleLimits, radii, spacing, springs } from '@/constants/theme';
import { useIsRtl } from '@/hooks/use-is-rtl';
import { playSelectionHaptic } from '@/utils/haptics';

const STEPS = ['where', 'when', 'who'] as const;
export type SearchStep = (typeof STEPS)[number];

const stepColors = { where: 'primary', when: 'green', who: 'orange' } as const;

/** The dimensions of `stepSwitchPath`, in view box units. */
const SHAPE = { width: 350, height: 72, lobeWidth: 112 };
const INDICATOR_INSET = 6;

/** The height of the switch with its bottom margin. */
export const STEP_SWITCH_HEIGHT = SHAPE.height + spacing.md;

interface StepSwitchProps {
  step: SearchStep;
  values: Record<SearchStep, string>;
  onChange: (step: SearchStep) => void;
}

export function StepSwitch({ step: activeStep, values, onChange }: StepSwitchProps): ReactElement {
  const { t } = useTranslation('search');
  const width = useWindowDimensions().width - 2 * spacing.gutter;
  const lobeWidth = (width * SHAPE.lobeWidth) / SHAPE.width;
  // A transform is physical, so its sign has to follow the layout direction.
  const stepOffset = ((width - lobeWidth) / 2) * (useIsRtl() ? -1 : 1);
  const indicatorOffset = STEPS.indexOf(activeStep) * stepOffset;
  const indicatorColor = colors[stepColors[activeStep]];

  const indicatorStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(indicatorColor),
    transform: [{ translateX: withSpring(indicatorOffset, springs.snappy) }],
  }));

  function selectStep(step: SearchStep): void {
    playSelectionHaptic();
    onChange(step);
  }

  return (
    <Row role="tablist" align="stretch" justify="space-between" style={styles.switch}>
      <Svg
        aria-hidden
        width={width}
        height={SHAPE.height}
        viewBox={`0 0 ${SHAPE.width} ${SHAPE.height}`}
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Path d={stepSwitchPath} fill={colors.background} />
      </Svg>
      <Animated.View
        style={[styles.indicator, { width: lobeWidth - 2 * INDICATOR_INSET }, indicatorStyle]}
      />
      {STEPS.map((step) => {
        const isActive = step === activeStep;
        return (
          <Touchable
            key={step}
            role="tab"
            aria-selected={isActive}
            onPress={() => selectStep(step)}
            style={[styles.lobe, { width: lobeWidth }]}
          >
            <Text
              variant="subheading"
              color={isActive ? 'inverse' : stepColors[step]}
              isCentered
              maxFontSizeMultiplier={fontScaleLimits.repeated}
            >
              {t(`sheet.${step}.name`)}
            </Text>
            <Text
              variant="footnote"
              color={isActive ? 'inverse' : 'secondary'}
              isCentered
              numberOfLines={1}
              // Search text can be too long to shrink legibly, so it is truncated instead.
              adjustsFontSizeToFit={step !== 'where'}
              maxFontSizeMultiplier={fontScaleLimits.repeated}
            >
              {values[step]}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  switch: { height: SHAPE.height, marginHorizontal: spacing.gutter, marginBottom: spacing.md },
  indicator: {
    position: 'absolute',
    top: INDICATOR_INSET,
    bottom: INDICATOR_INSET,
    start: INDICATOR_INSET,
    borderRadius: radii.full,
  },
  lobe: { justifyContent: 'center', paddingHorizontal: spacing.md },
});

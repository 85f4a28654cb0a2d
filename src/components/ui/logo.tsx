import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';

import { logoPaths } from '@/constants/brand-paths';
import { type ColorName, colors } from '@/constants/theme';

import { Row } from './stack';
import { Text } from './text';

const DEFAULT_MARK_SIZE = 32;

interface LogoMarkProps {
  size?: number;
  color?: ColorName;
}

export function LogoMark({
  size = DEFAULT_MARK_SIZE,
  color = 'primary',
}: LogoMarkProps): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48" fill={colors[color]}>
      <Path d={logoPaths.fronds} />
      <Path d={logoPaths.fronds} transform="matrix(-1 0 0 1 48 0)" />
      <Path d={logoPaths.shelter} />
    </Svg>
  );
}

export function Logo({ color = 'primary' }: { color?: ColorName }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <LogoMark color={color} />
      <Text variant="display" color={color} allowFontScaling={false}>
        {t('appName')}
      </Text>
    </Row>
  );
}

import type { ReactElement } from 'react';

import { sizes } from '@/constants/theme';

import { Icon } from './icon';

/** The map marker of one property. Its anchor is `bottom`. */
export function LocationPin(): ReactElement {
  return <Icon name="pinFilled" size={sizes.touchTarget} color="primary" />;
}

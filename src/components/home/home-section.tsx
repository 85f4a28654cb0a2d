import type { ReactElement, ReactNode } from 'react';

import { FullBleed } from '@/components/ui/full-bleed';
import { SectionHeader } from '@/components/ui/section-header';
import { Column } from '@/components/ui/stack';

interface HomeSectionProps {
  title: string;
  actionLabel: string;
  onAction: () => void;
  children: ReactNode;
}

export function HomeSection({ children, ...headerProps }: HomeSectionProps): ReactElement {
  return (
    <Column gap="xs">
      <SectionHeader {...headerProps} />
      <FullBleed>{children}</FullBleed>
    </Column>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SectionHeader } from '@/components/ui/section-header';
import { Column } from '@/components/ui/stack';
import { spacing } from '@/constants/theme';

interface FormSectionProps {
  title: string;
  children: ReactNode;
}

export function FormSection({ title, children }: FormSectionProps): ReactElement {
  return (
    <Column gap="md" style={styles.section}>
      <SectionHeader title={title} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
});

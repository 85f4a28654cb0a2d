import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useBarOffset } from '@/hooks/use-bottom-inset';
import { useScrollToFocusedInput } from '@/hooks/use-scroll-to-focused-input';

import { SheetHeader, SheetModal } from './sheet-modal';

const STICKY_HEADER_INDICES = [0];

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Rendered in a portal, outside the contexts that the screen's components provide. */
  children: ReactNode;
  footer?: ReactNode;
  isFullHeight?: boolean;
}

export function Sheet({
  isOpen,
  onClose,
  title,
  children,
  footer,
  isFullHeight,
}: SheetProps): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  const barOffset = useBarOffset();
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const handleScrollViewLayout = useScrollToFocusedInput(scrollRef, contentRef);

  // Dynamic sizing measures only the scroll content, so that content reserves the footer's height
  // and the footer overlaps it.
  return (
    <SheetModal isOpen={isOpen} onClose={onClose} label={title} isFullHeight={isFullHeight}>
      <BottomSheetScrollView
        ref={scrollRef}
        onLayout={handleScrollViewLayout}
        stickyHeaderIndices={STICKY_HEADER_INDICES}
        keyboardShouldPersistTaps="handled"
      >
        <SheetHeader title={title} onClose={onClose} />
        <View
          ref={contentRef}
          style={[styles.content, { marginBottom: footer ? footerHeight : barOffset }]}
        >
          {children}
        </View>
      </BottomSheetScrollView>
      {footer ? (
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={{ marginTop: -footerHeight }}
        >
          {footer}
        </View>
      ) : null}
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
});

import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing, type SpacingName } from '@/constants/theme';
import { useBarOffset, useBottomInset } from '@/hooks/use-bottom-inset';

interface BodyProps {
  children: ReactNode;
  /** Stays visible above the keyboard. */
  footer?: ReactNode;
  gap?: SpacingName;
  onRefresh?: () => void;
  isRefreshing?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

function ScrollableBody({
  children,
  footer,
  gap = 'lg',
  onRefresh,
  isRefreshing = false,
  scrollRef,
}: BodyProps): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = useBottomInset();
  // The keyboard covers the home indicator, so the footer's padding for it moves behind the keyboard.
  const homeIndicatorPadding = useBarOffset() - spacing.md;

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={
          onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />
        }
        contentContainerStyle={[
          styles.scrollContent,
          { gap: spacing[gap], paddingBottom: footer ? spacing.xl : bottomInset },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: homeIndicatorPadding }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

function FixedBody({ children, footer }: BodyProps): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.flexible}>
      <View style={styles.flexible}>{children}</View>
      {footer}
    </KeyboardAvoidingView>
  );
}

interface ScreenProps extends BodyProps {
  header?: ReactNode;
  /** When false, `children` fill the screen without padding and do their own scrolling. */
  isScrollable?: boolean;
}

export function Screen({ header, isScrollable = true, ...bodyProps }: ScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      {header}
      {isScrollable ? <ScrollableBody {...bodyProps} /> : <FixedBody {...bodyProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  flexible: { flex: 1 },
  scrollContent: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});

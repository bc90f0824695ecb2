import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type ScrollView,
  type ScrollViewProps,
} from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, TAB_BAR_CLEARANCE } from '../../constants/layout';
import { createStyleHook } from '../../hooks/useTheme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenLayoutProps extends PropsWithChildren, Partial<ScreenHeaderProps> {
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Set if `children` scroll themselves, as a long list does. They then get no padding. */
  hasOwnScrolling?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  scrollRef?: Ref<ScrollView>;
}

/** The frame of every screen: safe areas, header, scrolling content and footer. */
export function Screen({
  title,
  footer,
  hasOwnScrolling,
  refreshControl,
  scrollRef,
  children,
  ...headerProps
}: ScreenLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = insets.bottom + (headerProps.kind === 'tab' ? TAB_BAR_CLEARANCE : 12);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the padding below already includes.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {title !== undefined && <ScreenHeader title={title} {...headerProps} />}
      {hasOwnScrolling ? (
        <View style={styles.body}>{children}</View>
      ) : (
        <Animated.ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, !footer && { paddingBottom: bottomPadding }]}
        >
          {children}
        </Animated.ScrollView>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomPadding }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(colours =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colours.background },
    body: { flex: 1 },
    content: { flexGrow: 1, padding: SCREEN_MARGIN, paddingTop: 4, gap: 16 },
    footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, gap: 8 },
  }),
);

import {
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import { RADIUS, SCREEN_MARGIN } from '../../constants/layout';
import { useBackButton } from '../../hooks/useBackButton';
import { createStyleHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { SheetQueue, useIsFirstSheet } from './SheetQueue';

export interface SheetState {
  isVisible: boolean;
  /** Called when the user dismisses the sheet. It must clear `isVisible`. */
  onClose: () => void;
}

interface Props extends SheetState, PropsWithChildren {
  title?: string;
  /** Stays above the scrolling content, such as a search field. */
  header?: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** Called after the closing animation. iOS cannot present a picker or share sheet before it. */
  onHidden?: () => void;
  /** If `false`, neither a swipe, the backdrop nor the back button closes the sheet. */
  isDismissible?: boolean;
  /** Set for a sheet beside the navigator. It needs no native modal, so it can open mid-transition. */
  isAtRoot?: boolean;
}

type Phase = 'hidden' | 'queued' | 'shown' | 'hiding' | 'dismissed' | 'closed';

export function Sheet({
  isVisible,
  onClose,
  onHidden,
  title,
  header,
  footer,
  isDismissible = true,
  isAtRoot = false,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheetRef = useRef<ActionSheetRef>(null);
  const [phase, setPhase] = useState<Phase>('hidden');
  const isFirstSheet = useIsFirstSheet(isVisible || phase !== 'hidden');

  // A native modal consumes the back button itself.
  useBackButton(isAtRoot && phase === 'shown', () => isDismissible && onClose());

  // ActionSheet is imperative and keeps the `onClose` of the render in which hiding began, so its
  // callback only records a phase, and this effect acts on it with the current props.
  useEffect(() => {
    if (phase === 'hidden' && isVisible) {
      setPhase('queued');
    } else if (phase === 'queued' && !isVisible) {
      setPhase('closed');
    } else if (phase === 'queued' && isFirstSheet) {
      Keyboard.dismiss();
      sheetRef.current?.show();
      setPhase('shown');
    } else if (phase === 'shown' && !isVisible) {
      setPhase('hiding');
      sheetRef.current?.hide();
    } else if (phase === 'dismissed') {
      onClose();
      setPhase('closed');
    } else if (phase === 'closed') {
      onHidden?.();
      setPhase('hidden');
    }
  }, [isFirstSheet, isVisible, onClose, onHidden, phase]);

  // A second tap during the closing animation must not act again.
  const isInert = phase === 'hiding';

  return (
    <ActionSheet
      ref={sheetRef}
      isModal={!isAtRoot}
      closeOnPressBack={!isAtRoot}
      closable={isDismissible}
      gestureEnabled={isDismissible}
      headerAlwaysVisible
      defaultOverlayOpacity={0.4}
      backdropProps={{ 'aria-label': t('dismiss'), accessible: isDismissible }}
      containerStyle={styles.sheet}
      indicatorStyle={styles.indicator}
      onClose={() => setPhase(current => (current === 'shown' ? 'dismissed' : 'closed'))}
    >
      <View
        aria-hidden={isInert}
        collapsable={false}
        style={[styles.body, isInert && styles.inert]}
      >
        <View style={styles.header}>
          {title !== undefined && (
            <AppText role="heading" variant="heading" isCentred>
              {title}
            </AppText>
          )}
          {header}
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <SheetQueue>{children}</SheetQueue>
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </ActionSheet>
  );
}

const useStyles = createStyleHook(colours =>
  StyleSheet.create({
    sheet: {
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: colours.surface,
    },
    indicator: { width: 40, height: 4, marginTop: 10, backgroundColor: colours.border },
    body: { flexShrink: 1 },
    inert: { pointerEvents: 'none' },
    header: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8, gap: 12 },
    content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12, gap: 12 },
    footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 12, gap: 8 },
  }),
);

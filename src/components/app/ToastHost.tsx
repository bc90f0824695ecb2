import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { RADIUS, SCREEN_MARGIN } from '../../constants/layout';
import { createStyleHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../icons/Icon';

function ToastCard({
  tone,
  message,
}: {
  tone: 'success' | 'error';
  message?: string;
}): ReactElement | null {
  const styles = useStyles();
  if (!message) {
    return null;
  }
  return (
    <View role="alert" aria-live="polite" style={styles.card}>
      <Icon name={tone === 'success' ? 'circle-check' : 'circle-alert'} colour={tone} />
      <AppText variant="bodyStrong" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastCard tone="success" message={text1} />,
  error: ({ text1 }) => <ToastCard tone="error" message={text1} />,
};

export function ToastHost(): ReactElement {
  return (
    <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + 64} visibilityTime={2500} />
  );
}

const useStyles = createStyleHook(colours =>
  StyleSheet.create({
    card: {
      marginHorizontal: SCREEN_MARGIN,
      paddingHorizontal: 16,
      paddingVertical: 12,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: colours.border,
      backgroundColor: colours.surface,
      boxShadow: `0 8px 24px ${colours.shadow}`,
    },
    message: { flexShrink: 1 },
  }),
);

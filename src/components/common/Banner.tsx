import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES } from '../../constants/colours';
import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/layout';
import { useColours } from '../../hooks/useTheme';
import { Icon, type IconName } from '../icons/Icon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TONE_ICONS = {
  info: 'info',
  success: 'circle-check',
  warning: 'triangle-alert',
  error: 'circle-alert',
} satisfies Record<string, IconName>;

interface Props extends PropsWithChildren {
  tone: keyof typeof TONE_ICONS;
  title: string;
  /** Without a message the banner is one compact line. */
  message?: string;
  icon?: IconName;
  onPress?: () => void;
}

export function Banner({
  tone,
  title,
  message,
  icon = TONE_ICONS[tone],
  onPress,
  children,
}: Props): ReactElement {
  const colours = useColours();
  const { foreground, background } = TONES[tone];
  const style = [message ? styles.full : styles.compact, { backgroundColor: colours[background] }];
  const content = (
    <>
      <View style={styles.header}>
        <Icon name={icon} size={message ? 20 : 16} colour={foreground} />
        <AppText
          variant={message ? 'subheading' : 'label'}
          colour={foreground}
          style={styles.title}
        >
          {title}
        </AppText>
        {onPress && <Icon name="chevron-right" size={16} colour={foreground} />}
      </View>
      {message ? <AppText>{message}</AppText> : null}
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View aria-live="polite" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  compact: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 8,
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
  full: { padding: 16, gap: 6, borderRadius: RADIUS.card },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});

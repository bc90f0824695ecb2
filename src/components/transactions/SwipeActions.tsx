import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useColours } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../icons/Icon';

export const SWIPE_ACTIONS = [
  { name: 'categorise', icon: 'tag', background: 'primary', foreground: 'onPrimary' },
  { name: 'split', icon: 'split', background: 'accent', foreground: 'onAccent' },
] as const;

export type SwipeActionName = (typeof SWIPE_ACTIONS)[number]['name'];

interface Props {
  /** 0 while the row is closed. */
  progress: SharedValue<number>;
  onAction: (name: SwipeActionName) => void;
}

/** Hidden from screen readers, which get the same actions on the row itself. */
export function SwipeActions({ progress, onAction }: Props): ReactElement {
  const { t } = useTranslation('transactions');
  const colours = useColours();
  // Behind a closed row, the colours would show at its anti-aliased corners.
  const visibility = useAnimatedStyle(() => ({ opacity: progress.value > 0 ? 1 : 0 }));
  return (
    <Animated.View aria-hidden style={[styles.actions, visibility]}>
      {SWIPE_ACTIONS.map(({ name, icon, background, foreground }) => (
        <Pressable
          key={name}
          onPress={() => onAction(name)}
          style={({ pressed }) => [
            styles.action,
            { backgroundColor: colours[background] },
            pressed && styles.pressed,
          ]}
        >
          <Icon name={icon} colour={foreground} />
          <AppText variant="smallLabel" colour={foreground} maxFontSizeMultiplier={1.2}>
            {t(`actions.${name}`)}
          </AppText>
        </Pressable>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: {
    minWidth: 74,
    height: '100%',
    paddingHorizontal: 10,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  pressed: { opacity: 0.8 },
});

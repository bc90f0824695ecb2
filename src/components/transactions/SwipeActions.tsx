import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { useColours } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../icons/Icon';

export const SWIPE_ACTIONS = [
  { name: 'categorise', icon: 'tag', background: 'primary', foreground: 'onPrimary' },
  { name: 'split', icon: 'split', background: 'accent', foreground: 'onAccent' },
] as const;

export type SwipeActionName = (typeof SWIPE_ACTIONS)[number]['name'];

/** Hidden from screen readers, which get the same actions on the row itself. */
export function SwipeActions({
  onAction,
}: {
  onAction: (name: SwipeActionName) => void;
}): ReactElement {
  const { t } = useTranslation('transactions');
  const colours = useColours();
  return (
    <View aria-hidden style={styles.actions}>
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
    </View>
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

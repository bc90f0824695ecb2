import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CreateMenu } from '../components/app/CreateMenu';
import { AppText } from '../components/common/AppText';
import { Touchable } from '../components/common/Touchable';
import { Icon, type IconName } from '../components/icons/Icon';
import { RADIUS, SCREEN_MARGIN } from '../constants/layout';
import { createStyleHook } from '../hooks/useTheme';
import type { TabParameters } from '../types/navigation';

type TabName = keyof TabParameters;

const TAB_ICONS: Record<TabName, IconName> = {
  Accounts: 'wallet',
  Analysis: 'chart-pie',
  Budgets: 'gauge',
  More: 'layout-grid',
};

const CENTRE_BUTTON_SIZE = 58;
const CENTRE_BUTTON_OVERHANG = 16;

function Tab({
  name,
  isSelected,
  onPress,
}: {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colour = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable role="tab" aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      <Icon name={TAB_ICONS[name]} size={22} colour={colour} />
      <AppText
        variant={isSelected ? 'smallLabel' : 'caption'}
        colour={colour}
        maxFontSizeMultiplier={1.1}
        style={styles.label}
      >
        {t(`tabs.${name}`)}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const tabs = state.routes.map((route, index) => (
    <Tab
      key={route.key}
      name={route.name as TabName}
      isSelected={index === state.index}
      onPress={() => navigation.navigate(route.name)}
    />
  ));
  return (
    <View style={[styles.container, { paddingBottom: Math.max(insets.bottom, 12) }]}>
      <View style={styles.backdrop} />
      <View role="tablist" style={styles.bar}>
        {tabs.slice(0, tabs.length / 2)}
        <View style={styles.centreGap} />
        {tabs.slice(tabs.length / 2)}
      </View>
      <Touchable
        aria-label={t('create')}
        onPress={() => setIsMenuOpen(true)}
        style={styles.centreButton}
      >
        <Icon name="plus" size={26} colour="onAccent" />
      </Touchable>
      <CreateMenu isVisible={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </View>
  );
}

const useStyles = createStyleHook(colours =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      paddingHorizontal: SCREEN_MARGIN,
      paddingTop: CENTRE_BUTTON_OVERHANG,
      pointerEvents: 'box-none',
    },
    // Fades out the content that scrolls beneath the bar.
    backdrop: {
      position: 'absolute',
      left: 0,
      right: 0,
      top: 44,
      bottom: 0,
      backgroundColor: colours.background,
      boxShadow: `0 0 28px 32px ${colours.background}`,
    },
    bar: {
      flexDirection: 'row',
      borderRadius: RADIUS.sheet,
      borderWidth: 1,
      borderColor: colours.divider,
      backgroundColor: colours.surface,
      boxShadow: `0 6px 18px ${colours.shadow}`,
    },
    tab: { flex: 1, height: 60, alignItems: 'center', justifyContent: 'center', gap: 2 },
    label: { fontSize: 11.5, lineHeight: 16 },
    centreGap: { width: CENTRE_BUTTON_SIZE - 8 },
    centreButton: {
      position: 'absolute',
      top: 0,
      alignSelf: 'center',
      width: CENTRE_BUTTON_SIZE,
      height: CENTRE_BUTTON_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      borderWidth: 4,
      borderColor: colours.background,
      backgroundColor: colours.accent,
    },
  }),
);

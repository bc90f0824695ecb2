import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../constants/layout';
import { useBackButton } from '../../hooks/useBackButton';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
  title: string;
  /** A `tab` has a large title, a `detail` a back button, and a `form` a close button. */
  kind?: 'tab' | 'detail' | 'form';
  /** Shown below the title of a tab. */
  subtitle?: ReactNode;
  /** `IconButton`s at the right edge. */
  actions?: ReactNode;
  /** Replaces going back, for Android's back button too. */
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  kind = 'detail',
  subtitle,
  actions,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTab = kind === 'tab';
  useBackButton(useIsFocused() && onBack !== undefined, () => onBack?.());
  return (
    <View style={styles.header}>
      {!isTab && (
        <IconButton
          icon={kind === 'form' ? 'x' : 'chevron-left'}
          label={t(kind === 'form' ? 'close' : 'back')}
          onPress={onBack ?? navigation.goBack}
        />
      )}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={isTab ? 'largeTitle' : 'heading'}
          isCentred={!isTab}
          numberOfLines={isTab ? 1 : 2}
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </AppText>
        {subtitle}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  titles: { flex: 1 },
  actions: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', gap: 8 },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useInsights } from '../../hooks/useInsights';
import { createStyleHook } from '../../hooks/useTheme';
import { AmountText } from '../common/AmountText';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { Icon } from '../icons/Icon';

/** "Free until payday" at the bottom of the hero card. */
export function OutlookFooter(): ReactElement {
  const { t } = useTranslation('insights');
  const styles = useStyles();
  const { navigate } = useNavigation();
  const { formatDate } = useFormatters();
  const outlook = useInsights().data?.outlook;
  if (!outlook) {
    return <View style={styles.footer} />;
  }
  const hasFigure = typeof outlook !== 'string';
  return (
    <Touchable onPress={() => navigate(hasFigure ? 'Forecast' : 'Contracts')} style={styles.footer}>
      <AppText variant="caption" colour="heroTextSecondary" style={styles.label}>
        {hasFigure
          ? t('outlook.untilDate', { date: formatDate(outlook.payday, 'dayMonth') })
          : t(`outlook.${outlook}.title`)}
      </AppText>
      {hasFigure && (
        <AmountText
          colour="heroText"
          money={{ amountMinor: outlook.freeMinor, currency: outlook.currency }}
        />
      )}
      <Icon name="chevron-right" size={16} colour="heroText" />
    </Touchable>
  );
}

const useStyles = createStyleHook(colours =>
  StyleSheet.create({
    footer: {
      minHeight: 46,
      paddingLeft: 18,
      paddingRight: 12,
      paddingBottom: 4,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      backgroundColor: colours.heroShade,
    },
    label: { flex: 1 },
  }),
);

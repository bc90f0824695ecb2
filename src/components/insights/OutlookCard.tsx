import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { countDaysBetween } from '../../domain/dates';
import { useToday } from '../../hooks/useClock';
import type { Forecast } from '../../types/forecast';
import { AmountText } from '../common/AmountText';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { ForecastChart } from './ForecastChart';

/** The figure with its curve, or the reason why there is none. */
export function OutlookCard({ outlook }: Pick<Forecast, 'outlook'>): ReactElement {
  const { t } = useTranslation('insights');
  const today = useToday();
  if (typeof outlook === 'string') {
    return (
      <Banner
        tone="info"
        title={t(`outlook.${outlook}.title`)}
        message={t(`outlook.${outlook}.message`)}
      />
    );
  }
  return (
    <Card style={styles.card}>
      <View style={styles.labelRow}>
        <AppText variant="label" colour="textSecondary">
          {t('outlook.title')}
        </AppText>
        <Badge
          tone={outlook.freeMinor < 0 ? 'warning' : 'success'}
          label={t('outlook.days', { count: countDaysBetween(today, outlook.payday) })}
        />
      </View>
      <AmountText
        variant="amountLarge"
        money={{ amountMinor: outlook.freeMinor, currency: outlook.currency }}
      />
      <ForecastChart outlook={outlook} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  labelRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

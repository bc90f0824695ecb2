import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';
import { SCREEN_MARGIN } from '../../constants/layout';
import { getBalance } from '../../domain/accounts';
import { sumConverted } from '../../domain/currencyConversion';
import { addDays } from '../../domain/dates';
import { getDayOfMonth } from '../../domain/insights/schedule';
import { useToday } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import { useColours } from '../../hooks/useTheme';
import { useGetBalanceHistoryQuery } from '../../store/api/insightsApi';
import type { Account } from '../../types/account';
import type { CurrencyConversion } from '../../types/exchangeRate';
import type { BalancePoint } from '../../types/forecast';
import { AmountText } from '../common/AmountText';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { HeroCard } from '../common/Card';
import { Touchable } from '../common/Touchable';
import { AreaCurve } from '../insights/AreaCurve';
import { createCurveScale, samplePoints } from '../insights/balanceCurve';
import { OutlookFooter } from '../insights/OutlookFooter';

const CURVE_DAY_COUNT = 180;
const CURVE_POINT_COUNT = 13;
const CURVE_HEIGHT = 40;

function HeroCurve({ history }: { history: BalancePoint[] }): ReactElement {
  const colours = useColours();
  const width = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const points = samplePoints(history, CURVE_POINT_COUNT);
  return (
    <Svg aria-hidden width={width} height={CURVE_HEIGHT}>
      <AreaCurve
        points={points}
        scale={createCurveScale(points, width, 3, CURVE_HEIGHT - 4)}
        baseline={CURVE_HEIGHT}
        stroke={colours.heroHighlight}
        fill={colours.heroShade}
      />
    </Svg>
  );
}

interface Props {
  accounts: readonly Account[];
  conversion: CurrencyConversion;
}

/** The total shows at once; the curve and the outlook fill their reserved space when they are ready. */
export function NetTotalCard({ accounts, conversion }: Props): ReactElement {
  const { t } = useTranslation(['accounts', 'insights']);
  const { navigate } = useNavigation();
  const { formatMoney } = useFormatters();
  const today = useToday();
  const total = sumConverted(accounts.map(getBalance), conversion);
  const { data: history } = useGetBalanceHistoryQuery({
    accountIds: accounts.map(({ id }) => id),
    dateRange: { startDate: addDays(today, -CURVE_DAY_COUNT), endDate: today },
  });
  const changeMinor = history
    ? history[CURVE_DAY_COUNT].amountMinor -
      history[CURVE_DAY_COUNT - getDayOfMonth(today)].amountMinor
    : 0;
  return (
    <HeroCard style={styles.card}>
      <Touchable onPress={() => navigate('NetWorth')}>
        <View style={styles.figures}>
          <View style={styles.labelRow}>
            <AppText variant="label" colour="heroTextSecondary">
              {t('netTotal')}
            </AppText>
            {changeMinor !== 0 && (
              <Badge
                tone="hero"
                icon={changeMinor > 0 ? 'trending-up' : 'trending-down'}
                label={t('insights:netWorth.thisMonth', {
                  amount: formatMoney({ ...total, amountMinor: changeMinor }, { isSigned: true }),
                })}
              />
            )}
          </View>
          <AmountText variant="amountLarge" colour="heroText" money={total} />
          {total.unconvertedCount > 0 && (
            <AppText variant="caption" colour="heroTextSecondary">
              {t('leftOutOfTotal', { count: total.unconvertedCount })}
            </AppText>
          )}
        </View>
        <View style={styles.curve}>{history && <HeroCurve history={history} />}</View>
      </Touchable>
      <OutlookFooter />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  figures: { paddingHorizontal: 18, paddingTop: 16 },
  labelRow: {
    minHeight: 22,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
  curve: { height: CURVE_HEIGHT },
});

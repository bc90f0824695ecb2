import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { VictoryBar } from 'victory-native/lib/components/victory-bar';
import { PALETTE } from '../../constants/colours';
import { useCardContentWidth } from '../../hooks/useCardContentWidth';
import { usePeriodLabel } from '../../hooks/usePeriodLabel';
import type { TrendPoint } from '../../services/analysis/loadAnalysis';
import { AppText } from '../common/AppText';
import { Divider } from '../common/Card';

const HEIGHT = 170;
const BAR_WIDTH = 14;

/** `offset` moves a series' bars from the middle of their period. */
const SERIES = [
  { flow: 'income', fill: PALETTE.teal, offset: -(BAR_WIDTH / 2 + 1) },
  { flow: 'expense', fill: PALETTE.amber, offset: BAR_WIDTH / 2 + 1 },
] as const;

/** The list of periods below the chart is its text equivalent. */
export function TrendChart({ points }: { points: readonly TrendPoint[] }): ReactElement {
  const { t } = useTranslation('analysis');
  const width = useCardContentWidth();
  const getPeriodLabel = usePeriodLabel();
  const maxAmountMinor = Math.max(1, ...points.flatMap(point => [point.income, -point.expense]));
  const slotWidth = width / points.length;
  return (
    <View aria-hidden>
      <View style={styles.legend}>
        {SERIES.map(({ flow, fill }) => (
          <View key={flow} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: fill }]} />
            <AppText variant="caption" colour="textSecondary">
              {t(`totals.${flow}`)}
            </AppText>
          </View>
        ))}
      </View>
      <Svg width={width} height={HEIGHT}>
        {SERIES.map(({ flow, fill, offset }) => (
          <VictoryBar
            key={flow}
            standalone={false}
            width={width}
            height={HEIGHT}
            padding={0}
            domain={{ x: [0, width], y: [0, maxAmountMinor] }}
            barWidth={BAR_WIDTH}
            cornerRadius={{ top: 4 }}
            data={points.map((point, index) => ({
              x: (index + 0.5) * slotWidth + offset,
              y: Math.abs(point[flow]),
            }))}
            style={{ data: { fill } }}
          />
        ))}
      </Svg>
      <Divider />
      <View style={styles.axis}>
        {points.map(({ period }) => (
          <AppText
            key={period.startDate}
            variant="smallLabel"
            colour="textSecondary"
            isCentred
            maxFontSizeMultiplier={1.2}
            style={styles.tick}
          >
            {getPeriodLabel(period, 'short')}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { marginBottom: 12, flexDirection: 'row', justifyContent: 'center', gap: 16 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  axis: { marginTop: 6, flexDirection: 'row' },
  tick: { flex: 1 },
});

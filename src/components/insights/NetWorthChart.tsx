import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useCardContentWidth } from '../../hooks/useCardContentWidth';
import { useDefaultCurrency } from '../../hooks/useDefaultCurrency';
import { useFormatters } from '../../hooks/useFormatters';
import { useColours } from '../../hooks/useTheme';
import type { BalancePoint } from '../../types/forecast';
import { AmountText } from '../common/AmountText';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { AreaCurve } from './AreaCurve';
import { createCurveScale, samplePoints } from './balanceCurve';

const HEIGHT = 190;
const MAX_POINT_COUNT = 92;
const MARKER_RADIUS = 6;

/** Touching the curve shows the total of that day. */
export function NetWorthChart({ history }: { history: BalancePoint[] }): ReactElement {
  const { t } = useTranslation();
  const colours = useColours();
  const width = useCardContentWidth();
  const currency = useDefaultCurrency();
  const { formatDate, formatDay } = useFormatters();
  const [touchedFraction, setTouchedFraction] = useState(1);
  const points = samplePoints(history, MAX_POINT_COUNT);
  const scale = createCurveScale(points, width - MARKER_RADIUS, 12, HEIGHT - 24);
  const point = points[Math.round(touchedFraction * (points.length - 1))];

  function followTouch({ nativeEvent }: GestureResponderEvent): void {
    setTouchedFraction(Math.min(1, Math.max(0, nativeEvent.locationX / width)));
  }

  return (
    <Card style={styles.card}>
      <AppText variant="label" colour="textSecondary">
        {formatDay(point.date)}
      </AppText>
      <AmountText variant="amountLarge" money={{ amountMinor: point.amountMinor, currency }} />
      <View
        aria-hidden
        style={styles.touchArea}
        onStartShouldSetResponder={() => true}
        onResponderGrant={followTouch}
        onResponderMove={followTouch}
        onResponderRelease={() => setTouchedFraction(1)}
        onResponderTerminate={() => setTouchedFraction(1)}
      >
        <Svg width={width} height={HEIGHT}>
          <AreaCurve
            points={points}
            scale={scale}
            baseline={HEIGHT}
            stroke={colours.primary}
            fill={colours.primaryContainer}
          />
          <Line
            x1={scale.getX(point)}
            x2={scale.getX(point)}
            y1={scale.getY(point)}
            y2={HEIGHT}
            stroke={colours.primary}
            strokeDasharray="2 4"
          />
          <Circle
            cx={scale.getX(point)}
            cy={scale.getY(point)}
            r={MARKER_RADIUS - 1}
            fill={colours.primary}
            stroke={colours.surface}
            strokeWidth={2}
          />
        </Svg>
      </View>
      <View aria-hidden style={styles.axis}>
        <AppText variant="caption" colour="textSecondary">
          {formatDate(points[0].date)}
        </AppText>
        <AppText variant="caption" colour="textSecondary">
          {t('today')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  touchArea: { pointerEvents: 'box-only' },
  axis: { marginTop: 4, flexDirection: 'row', justifyContent: 'space-between' },
});

import { curveStepAfter, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Line, Path, Text } from 'react-native-svg';
import { FONTS } from '../../constants/typography';
import { addDays } from '../../domain/dates';
import { useCardContentWidth } from '../../hooks/useCardContentWidth';
import { useFormatters } from '../../hooks/useFormatters';
import { useColours } from '../../hooks/useTheme';
import { useGetBalanceHistoryQuery } from '../../store/api/insightsApi';
import type { BalancePoint, PaydayOutlook } from '../../types/forecast';
import { SkeletonBlock } from '../common/Skeleton';
import { AreaCurve } from './AreaCurve';
import { createCurveScale } from './balanceCurve';

const PAST_DAY_COUNT = 14;
const BASELINE = 104;
const HEIGHT = BASELINE + 22;
const MIN_LABEL_DISTANCE = 48;

/** The balance of the past days, then dashed until after payday. The lists below explain it. */
export function ForecastChart({ outlook }: { outlook: PaydayOutlook }): ReactElement {
  const { accounts, futurePoints, payday } = outlook;
  const { t } = useTranslation(['insights', 'common']);
  const colours = useColours();
  const width = useCardContentWidth();
  const { formatDate } = useFormatters();
  const today = futurePoints[0].date;
  const startDate = addDays(today, -PAST_DAY_COUNT);
  const { data: pastPoints } = useGetBalanceHistoryQuery({
    accountIds: accounts.map(({ id }) => id),
    dateRange: { startDate, endDate: today },
  });
  if (!pastPoints) {
    return <SkeletonBlock height={HEIGHT} />;
  }

  const scale = createCurveScale([...pastPoints, ...futurePoints], width, 8, BASELINE - 18);
  const todayPoint = pastPoints[PAST_DAY_COUNT];
  const todayX = scale.getX(todayPoint);
  const paydayX = scale.getX({ ...todayPoint, date: payday });
  const futurePath = line<BalancePoint>().x(scale.getX).y(scale.getY).curve(curveStepAfter)([
    todayPoint,
    ...futurePoints,
  ]);
  const labelProps = {
    y: HEIGHT - 4,
    fontFamily: FONTS.regular,
    fontSize: 12,
    fill: colours.textSecondary,
  };
  return (
    <Svg aria-hidden width={width} height={HEIGHT}>
      <AreaCurve
        points={pastPoints}
        scale={scale}
        baseline={BASELINE}
        stroke={colours.primary}
        fill={colours.primaryContainer}
      />
      <Line x2={width} y1={BASELINE} y2={BASELINE} stroke={colours.divider} />
      <Path
        d={futurePath ?? ''}
        fill="none"
        stroke={colours.primary}
        strokeWidth={2}
        strokeDasharray="3 5"
        strokeLinecap="round"
      />
      <Circle
        cx={todayX}
        cy={scale.getY(todayPoint)}
        r={5.5}
        fill={colours.primary}
        stroke={colours.surface}
        strokeWidth={2}
      />
      <Text {...labelProps}>{formatDate(startDate, 'dayMonth')}</Text>
      <Text
        {...labelProps}
        x={todayX}
        textAnchor="middle"
        fontFamily={FONTS.semiBold}
        fill={colours.text}
      >
        {t('common:today')}
      </Text>
      <Text {...labelProps} x={Math.max(paydayX, todayX + MIN_LABEL_DISTANCE)} textAnchor="middle">
        {t('outlook.payday')}
      </Text>
    </Svg>
  );
}

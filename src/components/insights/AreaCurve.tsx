import { area, curveMonotoneX, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { BalancePoint } from '../../types/forecast';
import type { CurveScale } from './balanceCurve';

interface Props {
  points: BalancePoint[];
  scale: CurveScale;
  /** The y coordinate down to which the area is filled. */
  baseline: number;
  stroke: string;
  fill: string;
}

/** A line with the area below it, for use inside an `Svg`. */
export function AreaCurve({
  points,
  scale: { getX, getY },
  baseline,
  stroke,
  fill,
}: Props): ReactElement {
  const areaPath = area<BalancePoint>().x(getX).y0(baseline).y1(getY).curve(curveMonotoneX)(points);
  const linePath = line<BalancePoint>().x(getX).y(getY).curve(curveMonotoneX)(points);
  return (
    <>
      <Path d={areaPath ?? ''} fill={fill} />
      <Path
        d={linePath ?? ''}
        fill="none"
        stroke={stroke}
        strokeWidth={2.25}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}

import { countDaysBetween } from '../../domain/dates';
import type { BalancePoint } from '../../types/forecast';

export interface CurveScale {
  getX(point: BalancePoint): number;
  getY(point: BalancePoint): number;
}

/** Spreads `points`, which are in date order, over `width`, and their amounts from `bottom` to `top`. */
export function createCurveScale(
  points: readonly BalancePoint[],
  width: number,
  top: number,
  bottom: number,
): CurveScale {
  const amounts = points.map(point => point.amountMinor);
  const [minimum, maximum] = [Math.min(...amounts), Math.max(...amounts)];
  const countDaysTo = (point: BalancePoint): number => countDaysBetween(points[0].date, point.date);
  const dayCount = countDaysTo(points[points.length - 1]);
  return {
    getX: point => (countDaysTo(point) / dayCount) * width,
    getY: point =>
      bottom -
      (bottom - top) *
        (maximum === minimum ? 0.5 : (point.amountMinor - minimum) / (maximum - minimum)),
  };
}

/** Keeps evenly spaced points, the last one among them, so that a long range draws a calm line. */
export function samplePoints(
  points: readonly BalancePoint[],
  maxPointCount: number,
): BalancePoint[] {
  const stepCount = Math.min(maxPointCount, points.length) - 1;
  return Array.from(
    { length: stepCount + 1 },
    (_, index) => points[Math.round((index * (points.length - 1)) / stepCount)],
  );
}

import type { CategoryIconName } from '../constants/categoryIcons';
import type { Money } from './primitives';

export const PERIOD_UNITS = ['month', 'quarter', 'year'] as const;

export type PeriodUnit = (typeof PERIOD_UNITS)[number];

export interface Budget extends Money {
  period: PeriodUnit;
}

export interface Category {
  id: string;
  groupId: string | null;
  name: string;
  icon: CategoryIconName;
  /** `#RRGGBB`. */
  colour: string;
  budget: Budget | null;
  sortIndex: number;
}

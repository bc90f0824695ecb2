import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../common/SegmentedControl';
import type { ControlProps } from './bindField';

const DIRECTIONS = ['expense', 'income'] as const;

/** Chooses the sign of an amount; `value` is `true` for income. */
export function DirectionControl({ value, onChange }: ControlProps<boolean>): ReactElement {
  const { t } = useTranslation('transactions');
  return (
    <SegmentedControl
      options={DIRECTIONS.map(direction => ({
        value: direction,
        label: t(`manual.directions.${direction}`),
      }))}
      value={value ? 'income' : 'expense'}
      onChange={direction => onChange(direction === 'income')}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isBankDay } from '../../../domain/bankCalendar';
import { getExecutionRange } from '../../../domain/payments/schedules';
import { useToday } from '../../../hooks/useClock';
import type { LeadTime } from '../../../types/paymentAccount';
import type { IsoDate } from '../../../types/primitives';
import type { ControlProps } from '../../forms/bindField';
import { DateField } from '../../forms/DateField';

export function ExecutionDateField({
  leadTime,
  ...control
}: ControlProps<IsoDate> & { leadTime: LeadTime }): ReactElement {
  const { t } = useTranslation('payments');
  const { startDate, endDate } = getExecutionRange(leadTime, useToday());
  return (
    <DateField
      {...control}
      label={t('fields.executionDate')}
      minDate={startDate}
      maxDate={endDate}
      isDateAllowed={isBankDay}
    />
  );
}

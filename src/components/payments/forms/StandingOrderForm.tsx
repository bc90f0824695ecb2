import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  findExecutionDay,
  getExecutionRange,
  listMonthDays,
  listMonthIntervals,
} from '../../../domain/payments/schedules';
import { useOrderTexts } from '../../../hooks/payments/useOrderTexts';
import { useStandingOrderForm } from '../../../hooks/payments/useStandingOrderForm';
import { useToday } from '../../../hooks/useClock';
import type { ChangeableFields } from '../../../types/paymentAccount';
import { ListCard } from '../../common/Card';
import { SwitchRow } from '../../common/SwitchRow';
import { bindField } from '../../forms/bindField';
import { DateField } from '../../forms/DateField';
import { SelectField } from '../../forms/SelectField';
import { AccountCardField } from './AccountCardField';
import { PaymentFormLayout, type PaymentFormProps } from './PaymentFormLayout';
import { TransferFields } from './TransferFields';

/** Creates a standing order, or changes the one that is the template's target. */
export function StandingOrderForm({ accounts, template, draftId }: PaymentFormProps): ReactElement {
  const { t } = useTranslation('payments');
  const today = useToday();
  const { formatInterval, formatMonthDay } = useOrderTexts();
  const { form, target, limits, isFirstDateEditable } = useStandingOrderForm(accounts, template);
  const { startDate, endDate } = getExecutionRange(limits.leadTime, today);
  const firstDate = bindField(form, 'firstDate');
  const hasLastDate = bindField(form, 'hasLastDate');
  const isMonthly = target?.schedule.unit !== 'week';
  const isChangeable = (name: keyof ChangeableFields): boolean =>
    limits.changeableFields?.[name] ?? true;
  return (
    <PaymentFormLayout
      title={t(target ? 'planned.change' : 'kinds.standing')}
      form={form}
      draftId={draftId}
      saveLabel={t('form.reviewOrder')}
    >
      <AccountCardField
        {...bindField(form, 'accountId')}
        label={t('fields.from')}
        accounts={accounts}
      />
      <TransferFields changeableFields={limits.changeableFields} />
      {isMonthly && isChangeable('interval') && (
        <SelectField
          {...bindField(form, 'interval')}
          label={t('fields.interval')}
          options={listMonthIntervals(limits).map(interval => ({
            value: interval,
            title: formatInterval({ unit: 'month', interval }),
          }))}
        />
      )}
      {isFirstDateEditable && (
        <DateField
          {...firstDate}
          label={t('fields.firstDate')}
          hint={t('standing.firstDateHint')}
          minDate={startDate}
          maxDate={endDate}
          isDateAllowed={date => findExecutionDay(date, limits) !== null}
        />
      )}
      {!isFirstDateEditable && isMonthly && isChangeable('executionDay') && (
        <SelectField
          {...bindField(form, 'executionDay')}
          label={t('fields.executionDay')}
          options={listMonthDays(limits).map(day => ({ value: day, title: formatMonthDay(day) }))}
        />
      )}
      {isChangeable('lastDate') && (
        <ListCard>
          <SwitchRow
            title={t('standing.hasLastDate')}
            isOn={hasLastDate.value}
            onChange={hasLastDate.onChange}
          />
        </ListCard>
      )}
      {isChangeable('lastDate') && hasLastDate.value && (
        <DateField
          {...bindField(form, 'lastDate')}
          label={t('fields.lastDate')}
          minDate={firstDate.value > today ? firstDate.value : today}
        />
      )}
    </PaymentFormLayout>
  );
}

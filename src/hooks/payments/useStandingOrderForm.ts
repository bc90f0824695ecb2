import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { KontorError } from '../../domain/errors';
import { requireText } from '../../domain/payments/fields';
import { checkFirstDate, listMonthIntervals } from '../../domain/payments/schedules';
import type { ChangeableFields, PaymentAccount, ScheduleLimits } from '../../types/paymentAccount';
import type { OrderContent } from '../../types/paymentOrder';
import type { PaymentTemplate } from '../../types/paymentTemplate';
import type { Schedule, StandingOrder } from '../../types/plannedPayment';
import type { IsoDate } from '../../types/primitives';
import { useToday } from '../useClock';
import { useFieldSchemas } from '../useFieldSchemas';
import { useSchemaForm } from '../useSchemaForm';
import { useTransferFields, type TransferFormValues } from './useTransferFields';

interface StandingOrderValues extends TransferFormValues {
  accountId: string;
  interval: number;
  executionDay: number;
  firstDate: IsoDate;
  hasLastDate: boolean;
  lastDate: IsoDate;
}

export interface StandingOrderForm {
  form: UseFormReturn<StandingOrderValues, unknown, OrderContent>;
  /** The standing order that is being changed. */
  target: StandingOrder | null;
  limits: ScheduleLimits & { changeableFields?: ChangeableFields };
  /** If set, the first date determines the day of the month. Otherwise it stays as it is. */
  isFirstDateEditable: boolean;
}

function parseLastDate(text: string, minDate: IsoDate): IsoDate {
  if (requireText(text) < minDate) {
    throw new KontorError('payments.lastDateTooEarly', `lastDate ${text} is before ${minDate}`);
  }
  return text;
}

export function useStandingOrderForm(
  accounts: readonly PaymentAccount[],
  { payload = {} }: PaymentTemplate,
): StandingOrderForm {
  const { t } = useTranslation();
  const today = useToday();
  const { buildParsed } = useFieldSchemas();
  const { getTransferValues, transferSchema } = useTransferFields();
  const target = payload.target?.kind === 'standing' ? payload.target : null;

  function getLimits(accountId: string): StandingOrderForm['limits'] {
    const limits = accounts.find(({ id }) => id === accountId)?.limits[
      target ? 'standingChange' : 'standing'
    ];
    if (!limits) {
      throw new RangeError(`account ${accountId} has no standing order parameters`);
    }
    return limits;
  }

  const isFirstDateEditable =
    !target ||
    (target.schedule.unit === 'month' &&
      target.schedule.firstDate > today &&
      getLimits(target.accountId).changeableFields?.firstDate === true);

  const form = useSchemaForm<StandingOrderValues, OrderContent>(
    {
      accountId: accounts[0].id,
      transfer: getTransferValues(payload.items?.[0]),
      interval: payload.schedule?.interval ?? 1,
      executionDay: payload.schedule?.executionDay ?? 1,
      firstDate: payload.schedule?.firstDate ?? '',
      hasLastDate: Boolean(payload.schedule?.lastDate),
      lastDate: payload.schedule?.lastDate ?? '',
    },
    values => {
      const limits = getLimits(values.accountId);
      const intervals = [...listMonthIntervals(limits), target?.schedule.interval];
      return z
        .object({
          accountId: z.string(),
          transfer: transferSchema,
          interval: z
            .number()
            .refine(interval => intervals.includes(interval), t('errors.required')),
          executionDay: z.number(),
          firstDate: buildParsed(firstDate => ({
            firstDate,
            executionDay:
              firstDate === target?.schedule.firstDate
                ? values.executionDay
                : checkFirstDate(requireText(firstDate), limits, today),
          })),
          hasLastDate: z.boolean(),
          lastDate: buildParsed(text =>
            values.hasLastDate
              ? parseLastDate(text, values.firstDate > today ? values.firstDate : today)
              : null,
          ),
        })
        .transform(
          ({ accountId, transfer, firstDate: start, interval, lastDate }): OrderContent => {
            const schedule: Schedule = {
              ...start,
              unit: target?.schedule.unit ?? 'month',
              interval,
              lastDate,
            };
            const items = [
              {
                ...transfer,
                purposeCode: target?.transfer.purposeCode,
                endToEndId: target?.transfer.endToEndId,
              },
            ];
            return target
              ? {
                  kind: 'standingChange',
                  accountId,
                  executeOn: null,
                  payload: { items, schedule, target },
                }
              : { kind: 'standing', accountId, executeOn: null, payload: { items, schedule } };
          },
        );
    },
  );
  return { form, target, limits: getLimits(form.watch('accountId')), isFirstDateEditable };
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { addBankDays } from '../../../domain/bankCalendar';
import { checkExecutionDate } from '../../../domain/payments/schedules';
import { useToday } from '../../../hooks/useClock';
import { useFieldSchemas } from '../../../hooks/useFieldSchemas';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import type { DocumentOrder } from '../../../types/paymentDocument';
import type { OrderContent } from '../../../types/paymentOrder';
import { ListCard } from '../../common/Card';
import { SegmentedControl } from '../../common/SegmentedControl';
import { SwitchRow } from '../../common/SwitchRow';
import { bindField } from '../../forms/bindField';
import { FieldFrame } from '../../forms/FieldFrame';
import { AccountCardField } from './AccountCardField';
import { BatchItemsField } from './BatchItemsField';
import { ExecutionDateField } from './ExecutionDateField';
import { getSelectedAccount, PaymentFormLayout, type PaymentFormProps } from './PaymentFormLayout';

const TIMINGS = ['transfer', 'scheduled'] as const;

export function BatchForm({ accounts, template, draftId }: PaymentFormProps): ReactElement {
  const { t } = useTranslation('payments');
  const today = useToday();
  const { buildParsed } = useFieldSchemas();
  const form = useSchemaForm(
    {
      accountId: accounts[0].id,
      items: template.payload?.items ?? [],
      timing: TIMINGS[template.executeOn ? 1 : 0],
      executeOn: template.executeOn ?? addBankDays(today, 1),
      isBatchBooking: template.payload?.isBatchBooking ?? true,
    },
    values => {
      const limits = getSelectedAccount(accounts, values.accountId).limits.scheduledBatch;
      return z
        .object({
          accountId: z.string(),
          items: z.custom<DocumentOrder[]>(),
          timing: z.enum(TIMINGS),
          executeOn: buildParsed(date =>
            values.timing === 'scheduled' && limits
              ? checkExecutionDate(date, limits.leadTime, today)
              : null,
          ),
          isBatchBooking: z.boolean(),
        })
        .transform(({ accountId, executeOn, items, isBatchBooking }): OrderContent => ({
          kind: 'batch',
          accountId,
          executeOn,
          payload: { items, isBatchBooking },
        }));
    },
  );
  const { accountId, timing, items } = form.watch();
  const { bankName, limits } = getSelectedAccount(accounts, accountId);
  const batchLimits = timing === 'scheduled' ? limits.scheduledBatch : limits.batch;
  const batchBooking = bindField(form, 'isBatchBooking');

  function getDisabledReason(): string | undefined {
    if (!batchLimits) {
      return t('form.kindNotOffered', { bankName, kind: t('batch.scheduledKind') });
    }
    if (items.length > batchLimits.maxItemCount) {
      return t('errors.batchTooLarge', { maxItemCount: batchLimits.maxItemCount });
    }
    return items.length < 2 ? t('batch.tooFewItems') : undefined;
  }

  return (
    <PaymentFormLayout
      title={t('kinds.batch')}
      form={form}
      draftId={draftId}
      saveLabel={t('form.reviewOrder')}
      disabledReason={getDisabledReason()}
    >
      <AccountCardField
        {...bindField(form, 'accountId')}
        label={t('fields.from')}
        accounts={accounts}
      />
      <BatchItemsField {...bindField(form, 'items')} />
      <FieldFrame label={t('fields.when')} hint={t(`timing.${timing}.hint`)}>
        <SegmentedControl
          {...bindField(form, 'timing')}
          options={TIMINGS.map(value => ({ value, label: t(`timing.${value}.label`) }))}
        />
      </FieldFrame>
      {timing === 'scheduled' && limits.scheduledBatch && (
        <ExecutionDateField
          {...bindField(form, 'executeOn')}
          leadTime={limits.scheduledBatch.leadTime}
        />
      )}
      {batchLimits?.allowsSingleBooking && (
        <ListCard>
          <SwitchRow
            title={t('batch.batchBooking')}
            subtitle={t('batch.batchBookingHint')}
            isOn={batchBooking.value}
            onChange={batchBooking.onChange}
          />
        </ListCard>
      )}
    </PaymentFormLayout>
  );
}

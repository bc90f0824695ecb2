import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { addBankDays } from '../../../domain/bankCalendar';
import { checkExecutionDate } from '../../../domain/payments/schedules';
import { useTransferFields } from '../../../hooks/payments/useTransferFields';
import { useToday } from '../../../hooks/useClock';
import { useFieldSchemas } from '../../../hooks/useFieldSchemas';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import type { OrderContent } from '../../../types/paymentOrder';
import { IconButton } from '../../common/IconButton';
import { SegmentedControl } from '../../common/SegmentedControl';
import { bindField } from '../../forms/bindField';
import { FieldFrame } from '../../forms/FieldFrame';
import { AccountCardField } from './AccountCardField';
import { ExecutionDateField } from './ExecutionDateField';
import { getSelectedAccount, PaymentFormLayout, type PaymentFormProps } from './PaymentFormLayout';
import { TransferFields } from './TransferFields';

const KINDS = ['transfer', 'instant', 'scheduled'] as const;

export function TransferForm({ accounts, template, draftId }: PaymentFormProps): ReactElement {
  const { t } = useTranslation('payments');
  const { navigate } = useNavigation();
  const today = useToday();
  const { buildParsed } = useFieldSchemas();
  const { getTransferValues, transferSchema } = useTransferFields();
  const form = useSchemaForm(
    {
      accountId: accounts[0].id,
      kind: KINDS.find(kind => kind === template.kind) ?? KINDS[0],
      transfer: getTransferValues(template.payload?.items?.[0]),
      executeOn: template.executeOn ?? addBankDays(today, 1),
    },
    values => {
      const limits = getSelectedAccount(accounts, values.accountId).limits.scheduled;
      return z
        .object({
          accountId: z.string(),
          kind: z.enum(KINDS),
          transfer: transferSchema,
          executeOn: buildParsed(date =>
            values.kind === 'scheduled' && limits
              ? checkExecutionDate(date, limits.leadTime, today)
              : null,
          ),
        })
        .transform(({ transfer, ...order }): OrderContent => ({
          ...order,
          payload: { items: [transfer] },
        }));
    },
  );
  const kind = form.watch('kind');
  const {
    id: accountId,
    bankName,
    offeredKinds,
    limits,
  } = getSelectedAccount(accounts, form.watch('accountId'));
  return (
    <PaymentFormLayout
      title={t('kinds.transfer')}
      form={form}
      draftId={draftId}
      saveLabel={t('form.reviewTransfer')}
      disabledReason={
        offeredKinds.includes(kind)
          ? undefined
          : t('form.kindNotOffered', { bankName, kind: t(`kinds.${kind}`) })
      }
      actions={
        <IconButton
          icon="scan-line"
          label={t('scan.title')}
          onPress={() => navigate('ScanGiroCode', { template: { kind, accountId } })}
        />
      }
    >
      <AccountCardField
        {...bindField(form, 'accountId')}
        label={t('fields.from')}
        accounts={accounts}
      />
      <TransferFields />
      <FieldFrame label={t('fields.when')} hint={t(`timing.${kind}.hint`)}>
        <SegmentedControl
          {...bindField(form, 'kind')}
          options={KINDS.map(value => ({ value, label: t(`timing.${value}.label`) }))}
        />
      </FieldFrame>
      {kind === 'scheduled' && limits.scheduled && (
        <ExecutionDateField
          {...bindField(form, 'executeOn')}
          leadTime={limits.scheduled.leadTime}
        />
      )}
    </PaymentFormLayout>
  );
}

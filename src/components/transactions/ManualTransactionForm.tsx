import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { useToday } from '../../hooks/useClock';
import { useFieldSchemas } from '../../hooks/useFieldSchemas';
import { useFormatters } from '../../hooks/useFormatters';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ManualTransactionFields } from '../../services/transactions/manualTransactions';
import type { Account } from '../../types/account';
import type { CurrencyCode } from '../../types/primitives';
import type { Transaction } from '../../types/transaction';
import { AccountField } from '../accounts/AccountField';
import { CategoryField } from '../categories/CategoryField';
import { bindField } from '../forms/bindField';
import { DateField } from '../forms/DateField';
import { DirectionControl } from '../forms/DirectionControl';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';
import { LargeAmountField } from '../forms/LargeAmountField';

interface Props {
  title: string;
  /** The accounts to choose from; the first is preselected. */
  accounts: readonly Account[];
  transaction?: Transaction;
  onSave: (accountId: string, fields: ManualTransactionFields) => Promise<unknown>;
  renderActions?: (closeForm: (navigate?: () => void) => void) => ReactNode;
}

export function ManualTransactionForm({
  accounts,
  transaction,
  onSave,
  ...screenProps
}: Props): ReactElement {
  const { t } = useTranslation(['transactions', 'common']);
  const schemas = useFieldSchemas();
  const today = useToday();
  const { formatAmountInput } = useFormatters();
  const getCurrency = (accountId: string): CurrencyCode =>
    (transaction ?? accounts.find(({ id }) => id === accountId) ?? accounts[0]).currency;
  const form = useSchemaForm(
    {
      accountId: accounts[0].id,
      isIncome: (transaction?.amountMinor ?? 0) > 0,
      magnitude: transaction
        ? formatAmountInput({ ...transaction, amountMinor: Math.abs(transaction.amountMinor) })
        : '',
      counterpartyName: transaction?.counterpartyName ?? '',
      purpose: transaction?.purpose ?? '',
      bookingDate: transaction?.bookingDate ?? today,
      categoryId: transaction?.categoryId ?? null,
    },
    values =>
      z.object({
        accountId: z.string(),
        isIncome: z.boolean(),
        magnitude: schemas.buildPositiveAmount(getCurrency(values.accountId)),
        counterpartyName: schemas.requiredText,
        purpose: z.string().trim(),
        bookingDate: z.string(),
        categoryId: z.string().nullable(),
      }),
  );
  return (
    <FormScreen
      {...screenProps}
      form={form}
      onSave={({ accountId, isIncome, magnitude, ...fields }) =>
        onSave(accountId, {
          ...fields,
          amountMinor: isIncome ? magnitude : -magnitude,
        })
      }
    >
      <DirectionControl {...bindField(form, 'isIncome')} />
      <LargeAmountField
        form={form}
        name="magnitude"
        label={t('fields.amount')}
        currency={getCurrency(form.watch('accountId'))}
        autoFocus={!transaction}
      />
      <FormTextField
        form={form}
        name="counterpartyName"
        nextName="purpose"
        label={t(`manual.counterparty.${form.watch('isIncome') ? 'income' : 'expense'}`)}
        maxLength={MAX_NAME_LENGTH}
      />
      <FormTextField
        form={form}
        name="purpose"
        label={t('fields.purpose')}
        labelDetail={t('common:optional')}
      />
      {!transaction?.hasSplits && <CategoryField {...bindField(form, 'categoryId')} />}
      <DateField {...bindField(form, 'bookingDate')} label={t('fields.date')} maxDate={today} />
      {!transaction && <AccountField {...bindField(form, 'accountId')} accounts={accounts} />}
    </FormScreen>
  );
}

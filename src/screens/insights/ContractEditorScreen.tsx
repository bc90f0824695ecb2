import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AccountField } from '../../components/accounts/AccountField';
import { CategoryField } from '../../components/categories/CategoryField';
import { DeleteButton } from '../../components/common/DeleteButton';
import { QueryScreen } from '../../components/common/QueryView';
import { bindField } from '../../components/forms/bindField';
import { DateField } from '../../components/forms/DateField';
import { DirectionControl } from '../../components/forms/DirectionControl';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { LargeAmountField } from '../../components/forms/LargeAmountField';
import { SelectField } from '../../components/forms/SelectField';
import { selectActiveAccounts } from '../../domain/accounts';
import { useToday } from '../../hooks/useClock';
import { useDefaultCurrency } from '../../hooks/useDefaultCurrency';
import { useFieldSchemas } from '../../hooks/useFieldSchemas';
import { useFormatters } from '../../hooks/useFormatters';
import { useInsights } from '../../hooks/useInsights';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useListAccountsQuery } from '../../store/api/accountsApi';
import { useDeleteContractMutation, useSaveContractMutation } from '../../store/api/insightsApi';
import type { Account } from '../../types/account';
import { CONTRACT_INTERVALS, type Contract } from '../../types/contract';
import type { ScreenProps } from '../../types/navigation';
import type { CurrencyCode } from '../../types/primitives';
import { combineQueries } from '../../utils/combineQueries';
import { generateId } from '../../utils/ids';

interface FormProps {
  title: string;
  accounts: Account[];
  contract?: Contract;
}

function ContractForm({ title, accounts, contract }: FormProps): ReactElement {
  const { t } = useTranslation(['insights', 'common', 'transactions']);
  const { navigate } = useNavigation();
  const schemas = useFieldSchemas();
  const today = useToday();
  const defaultCurrency = useDefaultCurrency();
  const { formatAmountInput } = useFormatters();
  const [saveContract] = useSaveContractMutation();
  const [deleteContract] = useDeleteContractMutation();
  const lastPayment = contract?.payments.at(0) ?? null;
  const getCurrency = (accountId: string): CurrencyCode =>
    accounts.find(({ id }) => id === accountId)?.currency ?? defaultCurrency;
  const form = useSchemaForm(
    {
      accountId: contract?.accountId ?? accounts.at(0)?.id ?? '',
      name: contract?.name ?? '',
      isIncome: (contract?.amountMinor ?? 0) > 0,
      magnitude: contract
        ? formatAmountInput({ ...contract, amountMinor: Math.abs(contract.amountMinor) })
        : '',
      intervalMonths: contract?.intervalMonths ?? 1,
      nextDate: contract?.nextDate ?? today,
      categoryId: contract?.categoryId ?? null,
    },
    values =>
      z.object({
        accountId: schemas.requiredText,
        name: schemas.requiredText,
        isIncome: z.boolean(),
        magnitude: schemas.buildPositiveAmount(getCurrency(values.accountId)),
        intervalMonths: z.literal(CONTRACT_INTERVALS),
        nextDate: z.string(),
        categoryId: z.string().nullable(),
      }),
  );
  return (
    <FormScreen
      title={title}
      form={form}
      onSave={({ isIncome, magnitude, ...terms }) =>
        saveContract({
          ...terms,
          amountMinor: isIncome ? magnitude : -magnitude,
          id: contract?.id ?? generateId(),
          status: 'confirmed',
          lastPayment,
        }).unwrap()
      }
      renderActions={closeForm =>
        contract &&
        !lastPayment && (
          <DeleteButton
            title={t('contracts.deleteTitle')}
            message={t('contracts.deleteMessage')}
            onDelete={async () => {
              await deleteContract(contract.id).unwrap();
              closeForm(() => navigate('Contracts', undefined, { pop: true }));
            }}
          />
        )
      }
    >
      {!lastPayment && <DirectionControl {...bindField(form, 'isIncome')} />}
      <LargeAmountField
        form={form}
        name="magnitude"
        label={t('transactions:fields.amount')}
        currency={getCurrency(form.watch('accountId'))}
      />
      <FormTextField form={form} name="name" label={t('common:name')} />
      <SelectField
        {...bindField(form, 'intervalMonths')}
        label={t('contracts.interval')}
        options={CONTRACT_INTERVALS.map(value => ({ value, title: t(`intervals.${value}`) }))}
      />
      <DateField {...bindField(form, 'nextDate')} label={t('contracts.nextDate')} minDate={today} />
      <CategoryField {...bindField(form, 'categoryId')} />
      {!lastPayment && <AccountField {...bindField(form, 'accountId')} accounts={accounts} />}
    </FormScreen>
  );
}

export function ContractEditorScreen({ route }: ScreenProps<'ContractEditor'>): ReactElement {
  const { t } = useTranslation('insights');
  const contractId = route.params?.contractId;
  const title = t(contractId ? 'contracts.edit' : 'contracts.add');
  const query = combineQueries({ insights: useInsights(), accounts: useListAccountsQuery() });
  return (
    <QueryScreen kind="form" title={title} query={query}>
      {({ insights, accounts }) => (
        <ContractForm
          title={title}
          accounts={selectActiveAccounts(accounts)}
          contract={insights.contracts.find(({ id }) => id === contractId)}
        />
      )}
    </QueryScreen>
  );
}

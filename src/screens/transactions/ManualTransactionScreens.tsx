import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { DeleteButton } from '../../components/common/DeleteButton';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryScreen } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ManualTransactionForm } from '../../components/transactions/ManualTransactionForm';
import { selectActiveAccounts } from '../../domain/accounts';
import { showSuccessToast } from '../../hooks/useAction';
import { useListAccountsQuery } from '../../store/api/accountsApi';
import {
  useAddManualTransactionMutation,
  useEditManualTransactionMutation,
  useGetTransactionDetailQuery,
  useRemoveManualTransactionMutation,
} from '../../store/api/transactionsApi';
import type { Account } from '../../types/account';
import type { ScreenProps } from '../../types/navigation';

/** Returns the account with `accountId`, or all manual accounts with cash first. */
function selectCandidates(accounts: Account[], accountId?: string): Account[] {
  if (accountId) {
    return accounts.filter(account => account.id === accountId);
  }
  return selectActiveAccounts(accounts)
    .filter(account => account.isManual)
    .sort((left, right) => Number(right.type === 'cash') - Number(left.type === 'cash'));
}

export function NewTransactionScreen({
  route,
  navigation,
}: ScreenProps<'NewTransaction'>): ReactElement {
  const { t } = useTranslation('transactions');
  const [addTransaction] = useAddManualTransactionMutation();
  const title = t('manual.newTitle');
  return (
    <QueryScreen kind="form" title={title} query={useListAccountsQuery()}>
      {allAccounts => {
        const accounts = selectCandidates(allAccounts, route.params?.accountId);
        return accounts.length > 0 ? (
          <ManualTransactionForm
            title={title}
            accounts={accounts}
            onSave={async (accountId, fields) => {
              await addTransaction({ ...fields, accountId }).unwrap();
              showSuccessToast(t('manual.saved'));
            }}
          />
        ) : (
          <Screen kind="form" title={title}>
            <EmptyState
              picture="banknote"
              title={t('manual.noAccount.title')}
              message={t('manual.noAccount.message')}
            >
              <Button
                label={t('manual.noAccount.action')}
                onPress={() =>
                  navigation.navigate('NewAccount', { type: 'cash', returnsToOrigin: true })
                }
              />
            </EmptyState>
          </Screen>
        );
      }}
    </QueryScreen>
  );
}

export function EditTransactionScreen({
  route,
  navigation,
}: ScreenProps<'EditTransaction'>): ReactElement {
  const { transactionId } = route.params;
  const { t } = useTranslation('transactions');
  const [editTransaction] = useEditManualTransactionMutation();
  const [removeTransaction] = useRemoveManualTransactionMutation();
  return (
    <QueryScreen
      kind="form"
      title={t('manual.edit')}
      query={useGetTransactionDetailQuery(transactionId)}
    >
      {({ transaction, account }) => (
        <ManualTransactionForm
          title={t('manual.edit')}
          accounts={[account]}
          transaction={transaction}
          onSave={(_accountId, fields) => editTransaction({ ...fields, transactionId }).unwrap()}
          renderActions={closeForm => (
            <DeleteButton
              title={t('manual.deleteTitle')}
              message={t('manual.deleteMessage')}
              onDelete={async () => {
                await removeTransaction(transactionId).unwrap();
                // The detail screen below this form has nothing left to show.
                closeForm(() => navigation.pop(2));
              }}
            />
          )}
        />
      )}
    </QueryScreen>
  );
}

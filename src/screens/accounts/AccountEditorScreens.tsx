import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountForm, type AccountFormFields } from '../../components/accounts/AccountForm';
import { QueryScreen } from '../../components/common/QueryView';
import {
  useAddAccountsMutation,
  useEditAccountMutation,
  useGetAccountQuery,
} from '../../store/api/accountsApi';
import { useListGroupsQuery } from '../../store/api/groupsApi';
import { useGetConversionQuery } from '../../store/api/ratesApi';
import type { Account } from '../../types/account';
import type { ScreenProps } from '../../types/navigation';
import { combineQueries } from '../../utils/combineQueries';

export function NewAccountScreen({ route, navigation }: ScreenProps<'NewAccount'>): ReactElement {
  const { type, returnsToOrigin } = route.params;
  const { t } = useTranslation('accounts');
  const [addAccounts] = useAddAccountsMutation();
  const query = combineQueries({
    groups: useListGroupsQuery('account'),
    conversion: useGetConversionQuery(),
  });
  const savedAccountRef = useRef<Account | null>(null);

  async function saveAccount(fields: AccountFormFields): Promise<void> {
    [savedAccountRef.current] = await addAccounts([{ ...fields, isManual: true }]).unwrap();
  }

  function openNextScreen(): void {
    if (returnsToOrigin) {
      navigation.goBack();
      return;
    }
    navigation.popToTop();
    // A PayPal account is filled from a file.
    if (savedAccountRef.current?.type === 'paypal') {
      navigation.navigate('ImportHistory', { accountId: savedAccountRef.current.id });
    }
  }

  return (
    <QueryScreen kind="form" title={t('form.newTitle')} query={query}>
      {({ groups, conversion }) => (
        <AccountForm
          mode="new"
          title={t('form.newTitle')}
          initialFields={{
            name: type === 'offline' ? '' : t(`types.${type}`),
            type,
            currency: conversion.targetCurrency,
            groupId: groups.at(0)?.id ?? null,
            openingBalanceMinor: 0,
            iban: null,
          }}
          onSave={saveAccount}
          onSaved={openNextScreen}
        />
      )}
    </QueryScreen>
  );
}

export function EditAccountScreen({ route }: ScreenProps<'EditAccount'>): ReactElement {
  const { accountId } = route.params;
  const { t } = useTranslation('accounts');
  const [editAccount] = useEditAccountMutation();
  return (
    <QueryScreen kind="form" title={t('form.editTitle')} query={useGetAccountQuery(accountId)}>
      {account => (
        <AccountForm
          mode={account.isManual ? 'manual' : 'bank'}
          title={t('form.editTitle')}
          initialFields={account}
          onSave={changes => editAccount({ accountId, changes }).unwrap()}
        />
      )}
    </QueryScreen>
  );
}

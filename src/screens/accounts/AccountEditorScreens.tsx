import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountForm } from '../../components/accounts/AccountForm';
import { QueryScreen } from '../../components/common/QueryView';
import {
  useAddAccountsMutation,
  useEditAccountMutation,
  useGetAccountQuery,
} from '../../store/api/accountsApi';
import { useListGroupsQuery } from '../../store/api/groupsApi';
import { useGetConversionQuery } from '../../store/api/ratesApi';
import type { ScreenProps } from '../../types/navigation';
import { combineQueries } from '../../utils/combineQueries';

export function NewAccountScreen({ route, navigation }: ScreenProps<'NewAccount'>): ReactElement {
  const { type } = route.params;
  const { t } = useTranslation('accounts');
  const [addAccounts] = useAddAccountsMutation();
  const query = combineQueries({
    groups: useListGroupsQuery('account'),
    conversion: useGetConversionQuery(),
  });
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
          onSave={fields => addAccounts([{ ...fields, isManual: true }]).unwrap()}
          onSaved={() => navigation.popToTop()}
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

import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListMandatesQuery } from '../../store/api/debitsApi';
import { useGetDebitAccessQuery } from '../../store/api/purchasesApi';
import type { MandateRecord } from '../../types/mandate';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { QueryScreen, QueryView } from '../common/QueryView';
import { Screen } from '../common/Screen';
import { AccountCardField } from '../payments/forms/AccountCardField';

export interface CreditorAccount {
  accountId: string;
  mandates: MandateRecord[];
  /** Shows the account and lets the user choose another. */
  accountField: ReactElement;
}

interface Props {
  title: string;
  initialAccountId?: string;
  requiresCreditorId?: boolean;
  /** Renders the whole screen. Its state is discarded when the account changes. */
  children: (account: CreditorAccount) => ReactNode;
}

/** Holds the choice of the collecting account, and loads its mandates. */
export function CreditorAccountScope({
  title,
  initialAccountId,
  requiresCreditorId,
  children,
}: Props): ReactElement {
  const { t } = useTranslation(['debits', 'store']);
  const { navigate } = useNavigation();
  const [chosenAccountId, setChosenAccountId] = useState(initialAccountId);
  const accessQuery = useGetDebitAccessQuery();
  const accounts = (accessQuery.data?.accounts ?? []).filter(
    ({ creditorId }) => !requiresCreditorId || creditorId !== null,
  );
  const account = accounts.find(({ id }) => id === chosenAccountId) ?? accounts.at(0);
  const mandatesQuery = useListMandatesQuery(account?.id ?? skipToken);

  if (!account) {
    return (
      <Screen title={title}>
        <QueryView query={accessQuery}>
          {() => (
            <EmptyState
              picture="landmark"
              title={t('register.noAccountTitle')}
              message={t('store:requirements.noAccount')}
            >
              <Button label={t('register.addAccount')} onPress={() => navigate('AddAccount')} />
            </EmptyState>
          )}
        </QueryView>
      </Screen>
    );
  }
  const accountField = (
    <AccountCardField
      label={t('fields.account')}
      accounts={accounts}
      value={account.id}
      onChange={setChosenAccountId}
    />
  );
  return (
    <QueryScreen title={title} query={{ ...mandatesQuery, data: mandatesQuery.currentData }}>
      {mandates => (
        <Fragment key={account.id}>
          {children({ accountId: account.id, mandates, accountField })}
        </Fragment>
      )}
    </QueryScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { selectActiveAccounts } from '../../../domain/accounts';
import { parsePurpose } from '../../../domain/payments/fields';
import { useTransferFields } from '../../../hooks/payments/useTransferFields';
import { useFieldSchemas } from '../../../hooks/useFieldSchemas';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { getAccountOwner } from '../../../services/payments/kinds/transferDocument';
import { useListAccountsQuery } from '../../../store/api/accountsApi';
import type { Account } from '../../../types/account';
import type { OrderContent } from '../../../types/paymentOrder';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { Headline } from '../../common/Headline';
import { IconButton } from '../../common/IconButton';
import { QueryScreen } from '../../common/QueryView';
import { Screen } from '../../common/Screen';
import { bindField } from '../../forms/bindField';
import { LargeAmountField } from '../../forms/LargeAmountField';
import { AccountCardField } from './AccountCardField';
import { getSelectedAccount, PaymentFormLayout, type PaymentFormProps } from './PaymentFormLayout';
import { PurposeField } from './TransferFields';

/** `ownAccounts` has at least two accounts. */
function OwnAccountsForm({
  accounts,
  ownAccounts,
  template,
  draftId,
}: PaymentFormProps & { ownAccounts: Account[] }): ReactElement {
  const { t } = useTranslation('payments');
  const schemas = useFieldSchemas();
  const item = template.payload?.items?.[0];
  const { amount, purpose } = useTransferFields().getTransferValues(item);
  const listTargets = (accountId: string): Account[] =>
    ownAccounts.filter(({ id }) => id !== accountId);

  /** Defaults to an account of the payer's own login. */
  function getTarget(accountId: string, targetId: string): Account {
    const targets = listTargets(accountId);
    const { loginId } = getSelectedAccount(accounts, accountId);
    return (
      targets.find(({ id }) => id === targetId) ??
      targets.find(account => account.loginId === loginId) ??
      targets[0]
    );
  }

  const form = useSchemaForm(
    {
      accountId: accounts[0].id,
      targetId: ownAccounts.find(({ iban }) => iban === item?.counterparty.iban)?.id ?? '',
      transfer: { amount, purpose },
    },
    () =>
      z
        .object({
          accountId: z.string(),
          targetId: z.string(),
          transfer: z.object({
            amount: schemas.buildPositiveAmount('EUR'),
            purpose: schemas.buildParsed(parsePurpose),
          }),
        })
        .transform(({ accountId, targetId, transfer }): OrderContent => {
          const target = getTarget(accountId, targetId);
          // An account that is kept by hand has no holder of its own.
          const holderName =
            target.holderName ?? getSelectedAccount(accounts, accountId).holderName;
          const counterparty = getAccountOwner({ ...target, holderName });
          const items = [
            {
              counterparty,
              amountMinor: transfer.amount,
              currency: 'EUR',
              purpose: transfer.purpose,
            },
          ];
          return { kind: 'internal', accountId, executeOn: null, payload: { items } };
        }),
  );
  const source = bindField(form, 'accountId');
  const target = {
    ...bindField(form, 'targetId'),
    value: getTarget(source.value, form.watch('targetId')).id,
  };

  function swapAccounts(): void {
    source.onChange(target.value);
    target.onChange(source.value);
  }

  return (
    <PaymentFormLayout
      title={t('kinds.internal')}
      form={form}
      draftId={draftId}
      saveLabel={t('form.reviewTransfer')}
    >
      <AccountCardField {...source} label={t('fields.from')} accounts={accounts} />
      <Headline>
        <IconButton
          icon="arrow-up-down"
          label={t('internal.swap')}
          isDisabled={!accounts.some(({ id }) => id === target.value)}
          onPress={swapAccounts}
        />
      </Headline>
      <AccountCardField {...target} label={t('fields.to')} accounts={listTargets(source.value)} />
      <LargeAmountField
        form={form}
        name="transfer.amount"
        label={t('fields.amount')}
        currency="EUR"
      />
      <PurposeField />
    </PaymentFormLayout>
  );
}

export function InternalTransferForm(props: PaymentFormProps): ReactElement {
  const { t } = useTranslation('payments');
  const { navigate } = useNavigation();
  const title = t('kinds.internal');
  return (
    <QueryScreen kind="form" title={title} query={useListAccountsQuery()}>
      {allAccounts => {
        const ownAccounts = selectActiveAccounts(allAccounts).filter(
          ({ iban, currency }) => iban !== null && currency === 'EUR',
        );
        return ownAccounts.length > 1 ? (
          <OwnAccountsForm {...props} ownAccounts={ownAccounts} />
        ) : (
          <Screen kind="form" title={title}>
            <EmptyState
              picture="arrow-left-right"
              title={t('internal.emptyTitle')}
              message={t('internal.emptyMessage')}
            >
              <Button label={t('internal.addAccount')} onPress={() => navigate('AddAccount')} />
            </EmptyState>
          </Screen>
        );
      }}
    </QueryScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PALETTE } from '../../constants/colours';
import { showSuccessToast, useAction } from '../../hooks/useAction';
import { useConfirmedAction } from '../../hooks/useConfirmation';
import { useAppContext } from '../../hooks/usePlatform';
import { useEditAccountMutation, useRemoveAccountMutation } from '../../store/api/accountsApi';
import type { Account } from '../../types/account';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';

export function AccountActions({ account }: { account: Account }): ReactElement {
  const { id: accountId, iban, isArchived, loginId } = account;
  const { t } = useTranslation(['accounts', 'common', 'logins', 'payments']);
  const { navigate } = useNavigation();
  const { clipboard } = useAppContext();
  const [editAccount] = useEditAccountMutation();
  const [removeAccount] = useRemoveAccountMutation();
  const toggleArchived = useAction(() =>
    editAccount({ accountId, changes: { isArchived: !isArchived } }).unwrap(),
  );
  const remove = useConfirmedAction(
    {
      title: t('detail.deleteTitle', { name: account.name }),
      message: t('detail.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    },
    async () => {
      await removeAccount(accountId).unwrap();
      navigate('Tabs', { screen: 'Accounts' }, { pop: true });
    },
  );

  function copyIban(text: string): void {
    clipboard.copyText(text);
    showSuccessToast(t('detail.ibanCopied'));
  }

  return (
    <ListCard>
      {iban !== null && account.currency === 'EUR' && account.holderName !== null && (
        <ListRow
          icon="qr-code"
          tint={PALETTE.green}
          title={t('payments:receive.title')}
          subtitle={t('payments:receive.subtitle')}
          onPress={() => navigate('ReceiveMoney', { accountId })}
        />
      )}
      {iban !== null && (
        <ListRow
          icon="copy"
          title={t('detail.copyIban')}
          trailing={null}
          onPress={() => copyIban(iban)}
        />
      )}
      {loginId !== null && (
        <ListRow
          icon="key-round"
          tint={PALETTE.amber}
          title={t('logins:detail.title')}
          onPress={() => navigate('LoginDetail', { loginId }, { pop: true })}
        />
      )}
      <ListRow
        icon="archive"
        tint={PALETTE.grey}
        title={t(isArchived ? 'detail.restore' : 'detail.archive')}
        subtitle={isArchived ? undefined : t('detail.archiveHint')}
        trailing={null}
        onPress={toggleArchived.run}
      />
      <ListRow
        icon="trash-2"
        tint={PALETTE.coral}
        title={t('detail.delete')}
        titleColour="error"
        trailing={null}
        onPress={remove.run}
      />
    </ListCard>
  );
}

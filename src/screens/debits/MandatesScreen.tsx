import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { MenuButton } from '../../components/common/MenuSheet';
import { Screen } from '../../components/common/Screen';
import {
  CreditorAccountScope,
  type CreditorAccount,
} from '../../components/debits/CreditorAccountScope';
import { MandateRegister } from '../../components/debits/MandateRegister';
import { NoMandates } from '../../components/debits/NoMandates';
import { LoginNotice } from '../../components/logins/LoginNotice';
import { useOpenDebitForm } from '../../hooks/useAddOns';
import { useBankRefresh } from '../../hooks/useBankRefresh';
import { useBankRefreshControl } from '../../hooks/useBankRefreshControl';
import { useListLoginsQuery } from '../../store/api/loginsApi';

function AccountMandates({ accountId, mandates, accountField }: CreditorAccount): ReactElement {
  const { t } = useTranslation('debits');
  const { navigate } = useNavigation();
  const openDebitForm = useOpenDebitForm();
  const { data: logins } = useListLoginsQuery();
  const login = logins?.find(({ accounts }) => accounts.some(({ id }) => id === accountId));
  const refresh = useBankRefresh(login?.id);
  const refreshControl = useBankRefreshControl(login?.id);
  return (
    <Screen
      title={t('register.title')}
      refreshControl={login && refreshControl}
      actions={
        <MenuButton
          items={[
            {
              title: t('editor.add'),
              icon: 'plus',
              onPress: () => navigate('MandateEditor', { accountId }),
            },
            {
              title: t('import.title'),
              icon: 'file-up',
              onPress: () => navigate('MemberImport', { accountId }),
            },
            login !== undefined && {
              title: t('register.refresh'),
              icon: 'refresh-cw',
              onPress: refresh.run,
            },
          ]}
        />
      }
      footer={
        mandates.some(({ status }) => status === 'active') && (
          <Button
            label={t('register.collect')}
            onPress={() => openDebitForm.run({ kind: 'batchDebit', accountId })}
          />
        )
      }
    >
      {login && (
        <LoginNotice login={login} onOpen={() => navigate('LoginDetail', { loginId: login.id })} />
      )}
      {accountField}
      {mandates.length > 0 ? (
        <MandateRegister mandates={mandates} />
      ) : (
        <NoMandates accountId={accountId} />
      )}
    </Screen>
  );
}

export function MandatesScreen(): ReactElement {
  const { t } = useTranslation('debits');
  return (
    <CreditorAccountScope title={t('register.title')}>
      {account => <AccountMandates {...account} />}
    </CreditorAccountScope>
  );
}

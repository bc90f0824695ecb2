import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { MenuButton } from '../../components/common/MenuSheet';
import { Screen } from '../../components/common/Screen';
import { CreditorAccountScope } from '../../components/debits/CreditorAccountScope';
import { MandateRegister } from '../../components/debits/MandateRegister';
import { NoMandates } from '../../components/debits/NoMandates';
import { RefreshResults } from '../../components/logins/RefreshResults';
import { useOpenDebitForm } from '../../hooks/useAddOns';
import { useBankRefresh } from '../../hooks/useBankRefresh';
import { useBankRefreshControl } from '../../hooks/useBankRefreshControl';
import type { ScreenProps } from '../../types/navigation';

export function MandatesScreen({
  navigation: { navigate },
}: ScreenProps<'Mandates'>): ReactElement {
  const { t } = useTranslation('debits');
  const openDebitForm = useOpenDebitForm();
  const refresh = useBankRefresh();
  const refreshControl = useBankRefreshControl();
  return (
    <CreditorAccountScope title={t('register.title')}>
      {({ accountId, mandates, accountField }) => (
        <Screen
          title={t('register.title')}
          refreshControl={refreshControl}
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
                { title: t('register.refresh'), icon: 'refresh-cw', onPress: refresh.run },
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
          <RefreshResults />
          {accountField}
          {mandates.length > 0 ? (
            <MandateRegister mandates={mandates} />
          ) : (
            <NoMandates accountId={accountId} />
          )}
        </Screen>
      )}
    </CreditorAccountScope>
  );
}

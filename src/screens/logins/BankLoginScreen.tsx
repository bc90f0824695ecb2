import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { AccountSelection } from '../../components/logins/AccountSelection';
import { AddressSheet } from '../../components/logins/AddressSheet';
import { BankRow } from '../../components/logins/BankRow';
import { CredentialFields } from '../../components/logins/CredentialFields';
import { useBankConnection } from '../../hooks/useBankConnection';
import { useAppContext } from '../../hooks/usePlatform';
import type { Bank } from '../../types/bank';
import type { ScreenProps } from '../../types/navigation';

interface LoginFormProps {
  bank: Bank;
  address: string;
  onEditAddress: () => void;
}

function LoginForm({ bank, address, onEditAddress }: LoginFormProps): ReactElement {
  const { t } = useTranslation('logins');
  const { form, connection, errorMessage, selectionRequest } = useBankConnection({
    bankCode: bank.code,
    bankName: bank.name,
    address,
  });

  if (selectionRequest) {
    return <AccountSelection bankName={bank.name} request={selectionRequest} />;
  }
  return (
    <Screen
      title={t('form.title')}
      footer={
        <Button
          label={t(connection.isRunning ? 'form.connecting' : 'form.connect')}
          isLoading={connection.isRunning}
          onPress={connection.run}
        />
      }
    >
      <ListCard>
        <BankRow
          bank={bank}
          trailing={
            <IconButton
              isPlain
              icon="pencil"
              colour="textSecondary"
              label={t('form.changeAddress')}
              isDisabled={connection.isRunning}
              onPress={onEditAddress}
            />
          }
        />
      </ListCard>
      {errorMessage !== null && (
        <Banner tone="error" title={t('statusTitle.error')} message={errorMessage} />
      )}
      <CredentialFields form={form} onSubmit={connection.run} />
    </Screen>
  );
}

export function BankLoginScreen({ navigation, route }: ScreenProps<'BankLogin'>): ReactElement {
  const { bank } = route.params;
  const { t } = useTranslation('logins');
  const { fintsTransport } = useAppContext();
  const [address, setAddress] = useState(bank.fintsUrl);
  const [isEditingAddress, setIsEditingAddress] = useState(false);
  const editAddress = (): void => setIsEditingAddress(true);

  async function saveAddress(newAddress: string): Promise<void> {
    await fintsTransport.checkAddress(newAddress);
    setAddress(newAddress);
  }

  return (
    <>
      {address === null ? (
        <Screen title={bank.name}>
          <EmptyState
            picture="landmark"
            tone="warning"
            title={t('form.addressUnknownTitle')}
            message={t('form.addressUnknown')}
          >
            <Button
              label={t('form.keepByHand')}
              onPress={() => navigation.navigate('NewAccount', { type: 'offline' })}
            />
            <Button
              variant="outline"
              label={t('form.checkOnlineService')}
              onPress={() => navigation.navigate('OnlineBanks')}
            />
            <Button variant="text" label={t('form.enterAddress')} onPress={editAddress} />
          </EmptyState>
        </Screen>
      ) : (
        <LoginForm bank={bank} address={address} onEditAddress={editAddress} />
      )}
      <AddressSheet
        address={address}
        isVisible={isEditingAddress}
        onClose={() => setIsEditingAddress(false)}
        onSave={saveAddress}
      />
    </>
  );
}

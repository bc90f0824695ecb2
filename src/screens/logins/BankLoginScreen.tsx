import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { OptionSheet } from '../../components/common/OptionSheet';
import { Screen } from '../../components/common/Screen';
import { ChipCardForm } from '../../components/keys/ChipCardForm';
import { KeyFileForm } from '../../components/keys/KeyFileForm';
import { NewKeyFileForm } from '../../components/keys/NewKeyFileForm';
import { AddressSheet } from '../../components/logins/AddressSheet';
import { PinTanForm } from '../../components/logins/PinTanForm';
import { useSetupMethods, type SetupMethod } from '../../components/logins/useSetupMethods';
import { useAppContext } from '../../hooks/usePlatform';
import type { ScreenProps } from '../../types/navigation';

export function BankLoginScreen({ navigation, route }: ScreenProps<'BankLogin'>): ReactElement {
  const { bank } = route.params;
  const { t } = useTranslation(['logins', 'keys']);
  const { fintsTransport } = useAppContext();
  const [address, setAddress] = useState(bank.fintsUrl);
  const [isEditingAddress, setIsEditingAddress] = useState(false);
  const editAddress = (): void => setIsEditingAddress(true);
  const methodOptions = useSetupMethods();
  const [method, setMethod] = useState<SetupMethod>('pinTan');
  const [isEditingMethod, setIsEditingMethod] = useState(false);
  const formProps = {
    bank,
    method: methodOptions.find(({ value }) => value === method) ?? methodOptions[0],
    onEditMethod: () => setIsEditingMethod(true),
  };

  async function saveAddress(newAddress: string): Promise<void> {
    await fintsTransport.checkAddress(newAddress);
    setAddress(newAddress);
  }

  return (
    <>
      {method === 'pinTan' && address === null && (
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
            <Button
              variant="text"
              label={t('keys:form.useKeys')}
              onPress={formProps.onEditMethod}
            />
          </EmptyState>
        </Screen>
      )}
      {method === 'pinTan' && address !== null && (
        <PinTanForm {...formProps} address={address} onEditAddress={editAddress} />
      )}
      {method === 'chipCard' && <ChipCardForm {...formProps} />}
      {method === 'keyFile' && <KeyFileForm {...formProps} />}
      {method === 'newKeyFile' && <NewKeyFileForm {...formProps} />}
      <OptionSheet
        title={t('keys:securityMethod')}
        options={methodOptions}
        value={method}
        onChange={setMethod}
        isVisible={isEditingMethod}
        onClose={() => setIsEditingMethod(false)}
      />
      <AddressSheet
        address={address}
        isVisible={isEditingAddress}
        onClose={() => setIsEditingAddress(false)}
        onSave={saveAddress}
      />
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { PALETTE } from '../../constants/colours';
import { showSuccessToast, useAction } from '../../hooks/useAction';
import { useBankAction } from '../../hooks/useBankRefresh';
import { useAppDispatch } from '../../hooks/useStore';
import { useColours } from '../../hooks/useTheme';
import type { LoginSummary } from '../../services/logins/manageLogins';
import {
  useChangeAddressMutation,
  useChangeTanMethodMutation,
  useDeleteSavedPinMutation,
  useReenterPinMutation,
  useSetAutoRefreshMutation,
} from '../../store/api/loginsApi';
import { clearRefresh } from '../../store/slices/refreshSlice';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';
import { AddressSheet } from './AddressSheet';

export function LoginSettings({ login }: { login: LoginSummary }): ReactElement {
  const { id: loginId, hasSavedPin, securityMethod } = login;
  const usesCard = securityMethod === 'chipCard';
  const secret = securityMethod === 'keyFile' ? 'password' : 'pin';
  const { t } = useTranslation('logins');
  const dispatch = useAppDispatch();
  const [isEditingAddress, setIsEditingAddress] = useState(false);
  const [reenterPin] = useReenterPinMutation();
  const [deleteSavedPin] = useDeleteSavedPinMutation();
  const [changeTanMethod] = useChangeTanMethodMutation();
  const [changeAddress] = useChangeAddressMutation();
  const [setAutoRefresh] = useSetAutoRefreshMutation();

  const pinEntry = useBankAction(async () => {
    await reenterPin(loginId).unwrap();
    dispatch(clearRefresh(loginId));
    showSuccessToast(t('detail.loginAccepted'));
  });
  const methodChange = useBankAction(async () => {
    await changeTanMethod(loginId).unwrap();
    dispatch(clearRefresh(loginId));
    showSuccessToast(t('detail.tanMethodSaved'));
  });
  const pinDeletion = useAction(() => deleteSavedPin(loginId).unwrap());
  const autoRefreshChange = useAction((isAutoRefreshEnabled: boolean) =>
    setAutoRefresh({ loginId, isAutoRefreshEnabled }).unwrap(),
  );
  const spinner = <ActivityIndicator color={useColours().primary} />;
  const methodName = [login.tanMethodName, login.tanMediumName].filter(Boolean).join(' · ');

  return (
    <Section title={t('detail.security')}>
      <ListCard>
        <ListRow
          icon="key-round"
          tint={PALETTE.amber}
          title={t(`detail.${secret}.enter`)}
          subtitle={t(hasSavedPin ? 'detail.pinSaved' : 'detail.pinNotSaved')}
          trailing={pinEntry.isRunning ? spinner : undefined}
          onPress={pinEntry.run}
        />
        {hasSavedPin && (
          <ListRow
            icon="x"
            tint={PALETTE.grey}
            title={t(`detail.${secret}.delete`)}
            trailing={null}
            onPress={pinDeletion.run}
          />
        )}
        {securityMethod === 'pinTan' && (
          <ListRow
            icon="shield-check"
            tint={PALETTE.violet}
            title={t('detail.tanMethod')}
            subtitle={methodName || t('detail.noTanMethod')}
            trailing={methodChange.isRunning ? spinner : undefined}
            onPress={methodChange.run}
          />
        )}
        {!usesCard && (
          <SwitchRow
            icon="refresh-cw"
            tint={PALETTE.green}
            title={t('detail.autoRefresh')}
            subtitle={t(hasSavedPin ? 'detail.autoRefreshHint' : `detail.${secret}.required`)}
            isOn={hasSavedPin && login.isAutoRefreshEnabled}
            isDisabled={!hasSavedPin}
            onChange={autoRefreshChange.run}
          />
        )}
        <ListRow
          icon="globe"
          tint={PALETTE.blue}
          isSingleLine
          title={t('form.address')}
          subtitle={login.address}
          onPress={() => setIsEditingAddress(true)}
        />
      </ListCard>
      <AddressSheet
        address={login.address}
        isForKeys={login.keyAccess !== null}
        isVisible={isEditingAddress}
        onClose={() => setIsEditingAddress(false)}
        onSave={address => changeAddress({ loginId, address }).unwrap()}
      />
    </Section>
  );
}

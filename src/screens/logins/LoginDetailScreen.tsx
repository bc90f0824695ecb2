import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AccountRow } from '../../components/accounts/AccountRow';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { DetailList } from '../../components/common/DetailRow';
import { Headline } from '../../components/common/Headline';
import { IconButton } from '../../components/common/IconButton';
import { IconTile } from '../../components/common/IconTile';
import { QueryScreen } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { ActivationSteps } from '../../components/keys/ActivationSteps';
import { KeySettings } from '../../components/keys/KeySettings';
import { AccountSelection } from '../../components/logins/AccountSelection';
import { LoginNotice } from '../../components/logins/LoginNotice';
import { LoginSettings } from '../../components/logins/LoginSettings';
import { LoginStatusBadge } from '../../components/logins/LoginStatusBadge';
import { ConsentSettings } from '../../components/onlineService/ConsentSettings';
import { useAccountSelection } from '../../hooks/useAccountSelection';
import type { Action } from '../../hooks/useAction';
import { useBankAction, useBankRefresh } from '../../hooks/useBankRefresh';
import { useConfirmedAction } from '../../hooks/useConfirmation';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppDispatch } from '../../hooks/useStore';
import type { LoginSummary } from '../../services/logins/manageLogins';
import { useListLoginsQuery, useRemoveLoginMutation } from '../../store/api/loginsApi';
import { addFurtherAccounts } from '../../store/thunks/bankThunks';
import type { ScreenProps } from '../../types/navigation';

function LoginFacts({ login }: { login: LoginSummary }): ReactElement {
  const { t } = useTranslation(['logins', 'keys']);
  const { formatDateTime } = useFormatters();
  const { lastSyncAt, keyAccess } = login;
  const methodName = t(keyAccess?.card ? 'keys:methods.chipCard' : 'keys:methods.keyFile');
  return (
    <DetailList
      details={[
        { label: t('form.userId'), value: login.userId },
        { label: t('form.customerId'), value: login.customerId },
        {
          label: t('detail.bankCode'),
          value: login.securityMethod === 'consent' ? null : login.bankCode,
          isMonospaced: true,
        },
        {
          label: t('keys:securityMethod'),
          value:
            keyAccess && `${methodName} · ${keyAccess.profile.method}-${keyAccess.profile.version}`,
        },
        {
          label: t('detail.lastUpdated'),
          value: lastSyncAt === null ? t('detail.never') : formatDateTime(lastSyncAt),
        },
      ]}
    />
  );
}

function RemoveLoginButton({ login }: { login: LoginSummary }): ReactElement {
  const { t } = useTranslation('logins');
  const { goBack } = useNavigation();
  const [removeLogin] = useRemoveLoginMutation();
  const removal = useConfirmedAction(
    {
      title: t('detail.removeTitle', { bankName: login.bankName }),
      message: t(`detail.removeMessages.${login.securityMethod}`),
      confirmLabel: t('detail.removeConfirm'),
      isDestructive: true,
    },
    async () => {
      await removeLogin(login.id).unwrap();
      goBack();
    },
  );
  return (
    <Button
      variant="destructiveText"
      icon="trash-2"
      label={t('detail.remove')}
      onPress={removal.run}
    />
  );
}

function LoginHeadline({ login }: { login: LoginSummary }): ReactElement {
  return (
    <Headline>
      <IconTile icon="landmark" size={56} />
      <AppText variant="title" isCentred>
        {login.bankName}
      </AppText>
      <View>
        <LoginStatusBadge status={login.status} />
      </View>
    </Headline>
  );
}

function PendingLogin({
  login,
  activationCheck,
}: {
  login: LoginSummary;
  activationCheck: Action;
}): ReactElement {
  const { t } = useTranslation(['logins', 'keys']);
  return (
    <Screen
      title={t('detail.title')}
      footer={
        <Button
          label={t('keys:activation.check')}
          isLoading={activationCheck.isRunning}
          onPress={activationCheck.run}
        />
      }
    >
      <LoginHeadline login={login} />
      <ActivationSteps login={login} />
      <LoginFacts login={login} />
      <KeySettings login={login} />
      <RemoveLoginButton login={login} />
    </Screen>
  );
}

function LoginDetail({ login }: { login: LoginSummary }): ReactElement {
  const { t } = useTranslation('logins');
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const refresh = useBankRefresh(login.id);
  const { request, runWithSelection } = useAccountSelection();
  const accountAddition = useBankAction(() =>
    runWithSelection(selectAccounts => dispatch(addFurtherAccounts(login.id, selectAccounts))),
  );
  const requestConsent = (): void =>
    navigate('Consent', { bankId: login.bankCode, bankName: login.bankName, loginId: login.id });

  if (request) {
    return <AccountSelection bankName={login.bankName} request={request} />;
  }
  if (login.status === 'awaitingActivation') {
    return <PendingLogin login={login} activationCheck={accountAddition} />;
  }
  return (
    <Screen
      title={t('detail.title')}
      actions={
        <IconButton
          icon="refresh-cw"
          label={t('detail.refresh')}
          isDisabled={refresh.isRunning || login.status === 'locked' || login.accounts.length === 0}
          onPress={refresh.run}
        />
      }
    >
      <LoginHeadline login={login} />
      <LoginNotice login={login} />
      <LoginFacts login={login} />
      {login.consentValidUntil === null ? (
        <LoginSettings login={login} />
      ) : (
        <ConsentSettings login={login} validUntil={login.consentValidUntil} />
      )}
      {login.keyAccess && <KeySettings login={login} />}
      <Section title={t('detail.accounts')}>
        {login.accounts.length > 0 && (
          <ListCard>
            {login.accounts.map(account => (
              <AccountRow
                key={account.id}
                account={account}
                onPress={() => navigate('AccountDetail', { accountId: account.id })}
              />
            ))}
          </ListCard>
        )}
        <Button
          variant="dashed"
          icon="plus"
          label={t('detail.addAccounts')}
          isLoading={accountAddition.isRunning}
          onPress={login.securityMethod === 'consent' ? requestConsent : accountAddition.run}
        />
      </Section>
      <RemoveLoginButton login={login} />
    </Screen>
  );
}

export function LoginDetailScreen({ route }: ScreenProps<'LoginDetail'>): ReactElement {
  const { t } = useTranslation('logins');
  const query = useListLoginsQuery();
  const login = query.data?.find(candidate => candidate.id === route.params.loginId);
  return (
    <QueryScreen title={t('detail.title')} query={{ ...query, data: login }}>
      {data => <LoginDetail login={data} />}
    </QueryScreen>
  );
}

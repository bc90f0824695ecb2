import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PALETTE } from '../../constants/colours';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import type { LoginSummary } from '../../services/logins/manageLogins';
import { useSetAutoRefreshMutation } from '../../store/api/loginsApi';
import type { IsoDate } from '../../types/primitives';
import { Button } from '../common/Button';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';

interface Props {
  login: LoginSummary;
  validUntil: IsoDate;
}

export function ConsentSettings({ login, validUntil }: Props): ReactElement {
  const { id: loginId, bankCode: bankId, bankName, status } = login;
  const { t } = useTranslation(['onlineService', 'logins']);
  const { navigate } = useNavigation();
  const { formatDate } = useFormatters();
  const [setAutoRefresh] = useSetAutoRefreshMutation();
  const autoRefreshChange = useAction((isAutoRefreshEnabled: boolean) =>
    setAutoRefresh({ loginId, isAutoRefreshEnabled }).unwrap(),
  );
  const renewConsent = (): void =>
    navigate('Consent', { bankId, bankName, loginId, isRenewal: true });

  if (status === 'serviceInactive') {
    return (
      <Button
        label={t('settings.resubscribe')}
        onPress={() => navigate('Store', { productId: 'onlineService' })}
      />
    );
  }
  if (status === 'needsConsent') {
    return <Button label={t('settings.renew')} onPress={renewConsent} />;
  }
  return (
    <Section title={t('title')}>
      <ListCard>
        <ListRow
          icon="calendar-clock"
          tint={PALETTE.violet}
          title={t('settings.renew')}
          subtitle={t('settings.validUntil', { date: formatDate(validUntil) })}
          onPress={renewConsent}
        />
        <SwitchRow
          icon="refresh-cw"
          tint={PALETTE.green}
          title={t('logins:detail.autoRefresh')}
          subtitle={t('settings.autoRefreshHint')}
          isOn={login.isAutoRefreshEnabled}
          onChange={autoRefreshChange.run}
        />
      </ListCard>
    </Section>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { PALETTE } from '../../constants/colours';
import { showSuccessToast, useAction } from '../../hooks/useAction';
import { useBankAction } from '../../hooks/useBankRefresh';
import { useAppDispatch } from '../../hooks/useStore';
import { useColours } from '../../hooks/useTheme';
import type { LoginSummary } from '../../services/logins/manageLogins';
import { checkBankKeys, shareKeyFile } from '../../store/thunks/keyThunks';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

export function KeySettings({ login }: { login: LoginSummary }): ReactElement {
  const { t } = useTranslation('keys');
  const { primary } = useColours();
  const dispatch = useAppDispatch();
  const sharing = useAction(() => dispatch(shareKeyFile(login.id)));
  const keyCheck = useBankAction(async () => {
    await dispatch(checkBankKeys(login.id));
    showSuccessToast(t('settings.bankKeysCurrent'));
  });
  return (
    <Section title={t('settings.title')}>
      <ListCard>
        {login.securityMethod === 'keyFile' && (
          <ListRow
            icon="file-key"
            tint={PALETTE.amber}
            title={t('settings.export')}
            subtitle={t('settings.exportHint')}
            onPress={sharing.run}
          />
        )}
        <ListRow
          icon="shield-check"
          tint={PALETTE.violet}
          title={t('settings.checkBankKeys')}
          subtitle={t('settings.checkBankKeysHint')}
          trailing={keyCheck.isRunning ? <ActivityIndicator color={primary} /> : undefined}
          onPress={keyCheck.run}
        />
      </ListCard>
    </Section>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { ListCard } from '../../components/common/Card';
import { Headline } from '../../components/common/Headline';
import { ListRow } from '../../components/common/ListRow';
import { Logo } from '../../components/common/Logo';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { DisplaySection } from '../../components/settings/DisplaySection';
import { SecuritySection } from '../../components/settings/SecuritySection';
import { PALETTE } from '../../constants/colours';
import { useLastBackupText } from '../../hooks/files/useLastBackupText';
import { useEraseAllData } from '../../hooks/useEraseAllData';
import { useAppContext } from '../../hooks/usePlatform';
import type { ScreenProps } from '../../types/navigation';

export function SettingsScreen({
  navigation: { navigate },
}: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation(['settings', 'backup']);
  const { config } = useAppContext();
  const lastBackupText = useLastBackupText();
  const erase = useEraseAllData();
  return (
    <Screen title={t('title')}>
      <SecuritySection />
      <DisplaySection />
      <Section title={t('data')}>
        <ListCard>
          <ListRow
            icon="archive"
            tint={PALETTE.blue}
            title={t('backup:create.title')}
            subtitle={lastBackupText}
            onPress={() => navigate('CreateBackup')}
          />
          <ListRow
            icon="undo-2"
            tint={PALETTE.violet}
            title={t('backup:restore.title')}
            onPress={() => navigate('RestoreBackup')}
          />
          <ListRow
            icon="shield-check"
            tint={PALETTE.green}
            title={t('privacy.title')}
            onPress={() => navigate('Privacy')}
          />
          <ListRow
            icon="trash-2"
            tint={PALETTE.coral}
            title={t('erase')}
            titleColour="error"
            trailing={null}
            onPress={erase.run}
          />
        </ListCard>
      </Section>
      <Section title={t('about')}>
        <ListCard>
          <ListRow
            icon="mail"
            tint={PALETTE.blue}
            title={t('report.title')}
            onPress={() => navigate('ReportProblem')}
          />
          <ListRow
            icon="landmark"
            tint={PALETTE.teal}
            title={t('supportedBanks')}
            onPress={() => navigate('BankSearch')}
          />
          <ListRow
            icon="book-open"
            tint={PALETTE.grey}
            title={t('licences.title')}
            onPress={() => navigate('Licences')}
          />
        </ListCard>
      </Section>
      <Headline>
        <Logo size={40} />
        <AppText variant="caption" colour="textSecondary">
          {t('version', { version: config.appVersion })}
        </AppText>
      </Headline>
    </Screen>
  );
}

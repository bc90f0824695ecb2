import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ACCOUNT_TILES } from '../../components/accounts/accountAppearance';
import { ListCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { OnlineServiceRow } from '../../components/onlineService/OnlineServiceRow';
import { PALETTE } from '../../constants/colours';
import type { ScreenProps } from '../../types/navigation';

const MANUAL_TYPES = ['cash', 'paypal', 'offline'] as const;

export function AddAccountScreen({ navigation }: ScreenProps<'AddAccount'>): ReactElement {
  const { t } = useTranslation(['accounts', 'logins', 'files']);
  return (
    <Screen title={t('add.title')}>
      <Section title={t('logins:list.section')}>
        <ListCard>
          <ListRow
            icon="landmark"
            title={t('logins:list.add')}
            subtitle={t('logins:list.addHint')}
            onPress={() => navigation.navigate('BankSearch')}
          />
          <OnlineServiceRow />
        </ListCard>
      </Section>
      <Section title={t('add.byHand')}>
        <ListCard>
          {MANUAL_TYPES.map(type => (
            <ListRow
              key={type}
              {...ACCOUNT_TILES[type]}
              title={t(`types.${type}`)}
              subtitle={t(`add.${type}`)}
              onPress={() => navigation.navigate('NewAccount', { type })}
            />
          ))}
          <ListRow
            icon="download"
            tint={PALETTE.green}
            title={t('files:importFile')}
            subtitle={t('files:importFileHint')}
            onPress={() => navigation.replace('ImportHistory')}
          />
        </ListCard>
      </Section>
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { ListCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { SkeletonList } from '../../components/common/Skeleton';
import { PALETTE } from '../../constants/colours';
import { useAction } from '../../hooks/useAction';
import { useOnlineServiceGate } from '../../hooks/useAddOns';
import { useListOnlineBanksQuery } from '../../store/api/onlineServiceApi';
import type { ScreenProps } from '../../types/navigation';
import type { OnlineBank } from '../../types/onlineService';

export function OnlineBanksScreen({ navigation }: ScreenProps<'OnlineBanks'>): ReactElement {
  const { t } = useTranslation('onlineService');
  const query = useListOnlineBanksQuery();
  const checkOnlineService = useOnlineServiceGate();
  const selection = useAction(async (bank: OnlineBank) => {
    if (await checkOnlineService()) {
      navigation.navigate('Consent', { bankId: bank.id, bankName: bank.name });
    }
  });

  return (
    <Screen title={t('title')}>
      <QueryView query={query} skeleton={<SkeletonList rowCount={2} />}>
        {banks => (
          <>
            <AppText colour="textSecondary">{t('banks.intro')}</AppText>
            <Section title={t('banks.title')}>
              <ListCard>
                {banks.map(bank => (
                  <ListRow
                    key={bank.id}
                    icon="cloud"
                    tint={PALETTE.blue}
                    title={bank.name}
                    subtitle={bank.bic}
                    onPress={() => selection.run(bank)}
                  />
                ))}
              </ListCard>
            </Section>
            <Banner
              tone="info"
              title={t('banks.missingTitle')}
              message={t('banks.missingMessage')}
              onPress={() => navigation.navigate('BankSearch')}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { SkeletonList } from '../../components/common/Skeleton';
import { LoginStatusBadge } from '../../components/logins/LoginStatusBadge';
import { useListLoginsQuery } from '../../store/api/loginsApi';
import type { ScreenProps } from '../../types/navigation';

export function LoginsScreen({ navigation }: ScreenProps<'Logins'>): ReactElement {
  const { t } = useTranslation('logins');
  const query = useListLoginsQuery();
  const openBankSearch = (): void => navigation.navigate('BankSearch');
  return (
    <Screen title={t('list.title')}>
      <QueryView query={query} skeleton={<SkeletonList rowCount={2} />}>
        {logins =>
          logins.length === 0 ? (
            <EmptyState
              picture="landmark"
              title={t('list.emptyTitle')}
              message={t('list.emptyMessage')}
            >
              <Button label={t('list.add')} onPress={openBankSearch} />
            </EmptyState>
          ) : (
            <>
              <ListCard>
                {logins.map(({ id, bankName, userId, accounts, status, securityMethod }) => (
                  <ListRow
                    key={id}
                    icon={securityMethod === 'consent' ? 'cloud' : 'landmark'}
                    title={bankName}
                    subtitle={`${userId || t('list.onlineService')} · ${t('list.accountCount', { count: accounts.length })}`}
                    trailing={<LoginStatusBadge status={status} />}
                    onPress={() => navigation.navigate('LoginDetail', { loginId: id })}
                  />
                ))}
              </ListCard>
              <Button variant="dashed" icon="plus" label={t('list.add')} onPress={openBankSearch} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}

import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/forms/SearchField';
import { BankRow } from '../../components/logins/BankRow';
import { useAppContext } from '../../hooks/usePlatform';
import type { ScreenProps } from '../../types/navigation';

const MAX_RESULT_COUNT = 30;

export function BankSearchScreen({ navigation }: ScreenProps<'BankSearch'>): ReactElement {
  const { t } = useTranslation('logins');
  const { bankDirectory } = useAppContext();
  const [text, setText] = useState('');
  const query = text.trim();
  const banks = useMemo(
    () => (query === '' ? [] : bankDirectory.searchBanks(query, MAX_RESULT_COUNT)),
    [bankDirectory, query],
  );

  return (
    <Screen title={t('search.title')}>
      <SearchField
        autoFocus
        placeholder={t('search.placeholder')}
        value={text}
        onChange={setText}
      />
      {query === '' && (
        <EmptyState
          picture="landmark"
          title={t('search.introTitle')}
          message={t('search.introMessage')}
        />
      )}
      {query !== '' && banks.length === 0 && (
        <EmptyState
          picture="search"
          title={t('search.noResultsTitle')}
          message={t('search.noResultsMessage')}
        />
      )}
      {banks.length > 0 && (
        <ListCard>
          {banks.map(bank => (
            <BankRow
              key={bank.code}
              bank={bank}
              onPress={() => navigation.navigate('BankLogin', { bank })}
            />
          ))}
        </ListCard>
      )}
    </Screen>
  );
}

import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { searchMandates } from '../../domain/debits/mandates';
import type { MandateRecord } from '../../types/mandate';
import { AppText } from '../common/AppText';
import { SearchField } from '../forms/SearchField';
import { ExpandableList } from '../payments/ExpandableList';

interface Props extends PropsWithChildren {
  mandates: readonly MandateRecord[];
  renderMandate: (mandate: MandateRecord) => ReactElement;
}

/** `children` stand between the search field and the list. */
export function MandateSearchList({ mandates, renderMandate, children }: Props): ReactElement {
  const { t } = useTranslation(['debits', 'common']);
  const [searchText, setSearchText] = useState('');
  const matches = searchMandates(mandates, searchText);
  return (
    <>
      <SearchField placeholder={t('register.search')} value={searchText} onChange={setSearchText} />
      {children}
      {matches.length > 0 ? (
        <ExpandableList items={matches} renderItem={renderMandate} />
      ) : (
        <AppText colour="textSecondary" isCentred>
          {t('common:noMatches')}
        </AppText>
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { DetailList } from '../../components/common/DetailRow';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { SkeletonList } from '../../components/common/Skeleton';
import { Touchable } from '../../components/common/Touchable';
import { ContractRow } from '../../components/insights/ContractRow';
import { OutlookCard } from '../../components/insights/OutlookCard';
import { OverdraftWarnings } from '../../components/insights/OverdraftWarnings';
import { sumConverted } from '../../domain/currencyConversion';
import { getAverageAmount } from '../../domain/insights/contracts';
import { useFormatters } from '../../hooks/useFormatters';
import { useInsights } from '../../hooks/useInsights';
import type { Insights } from '../../services/insights/loadInsights';
import { useGetConversionQuery } from '../../store/api/ratesApi';
import type { Contract } from '../../types/contract';
import type { CurrencyConversion } from '../../types/exchangeRate';
import type { ScreenProps } from '../../types/navigation';
import { groupBy } from '../../utils/collections';
import { combineQueries } from '../../utils/combineQueries';

const SECTION_NAMES = ['beforePayday', 'later', 'upcoming', 'income', 'dismissed'] as const;

type SectionName = (typeof SECTION_NAMES)[number];

function getSectionName(contract: Contract, outlook: Insights['outlook']): SectionName {
  if (contract.status === 'dismissed') {
    return 'dismissed';
  }
  if (contract.amountMinor > 0) {
    return 'income';
  }
  if (typeof outlook === 'string') {
    return 'upcoming';
  }
  return contract.nextDate < outlook.payday ? 'beforePayday' : 'later';
}

function ContractSections({
  insights,
  conversion,
}: {
  insights: Insights;
  conversion: CurrencyConversion;
}): ReactElement {
  const { t } = useTranslation('insights');
  const { formatMoney } = useFormatters();
  // A transfer between own accounts is listed once, by its outgoing side, and is not a cost.
  const listed = insights.contracts.filter(
    contract => !contract.isTransfer || contract.amountMinor < 0,
  );
  const costs = listed.filter(
    contract => contract.status !== 'dismissed' && contract.amountMinor < 0 && !contract.isTransfer,
  );
  const sections = groupBy(listed, contract => getSectionName(contract, insights.outlook));
  const formatCosts = (monthCount: number): string =>
    formatMoney(
      sumConverted(
        costs.map(contract => getAverageAmount(contract, monthCount)),
        conversion,
      ),
    );
  return (
    <>
      {SECTION_NAMES.map(name => {
        const contracts = sections.get(name);
        return (
          contracts && (
            <Section
              key={name}
              title={t(`contracts.sections.${name}`)}
              detail={
                name === 'dismissed'
                  ? undefined
                  : formatMoney(sumConverted(contracts, conversion), { isSigned: true })
              }
            >
              <ListCard>
                {contracts.map(contract => (
                  <ContractRow key={contract.id} contract={contract} />
                ))}
              </ListCard>
            </Section>
          )
        );
      })}
      <Section title={t('contracts.fixedCosts')}>
        <DetailList
          details={[
            { label: t('contracts.perMonth'), value: formatCosts(1), isMonospaced: true },
            { label: t('contracts.perYear'), value: formatCosts(12), isMonospaced: true },
          ]}
        />
      </Section>
    </>
  );
}

export function ContractsScreen({ navigation }: ScreenProps<'Contracts'>): ReactElement {
  const { t } = useTranslation('insights');
  const query = combineQueries({ insights: useInsights(), conversion: useGetConversionQuery() });
  const addContract = (): void => navigation.navigate('ContractEditor');
  return (
    <Screen
      title={t('contracts.title')}
      actions={<IconButton icon="plus" label={t('contracts.add')} onPress={addContract} />}
    >
      <QueryView query={query} skeleton={<SkeletonList headerHeight={226} />}>
        {({ insights, conversion }) => (
          <>
            {typeof insights.outlook === 'string' ? (
              <OutlookCard outlook={insights.outlook} />
            ) : (
              <Touchable onPress={() => navigation.navigate('Forecast')}>
                <OutlookCard outlook={insights.outlook} />
              </Touchable>
            )}
            <OverdraftWarnings />
            {insights.contracts.length > 0 ? (
              <ContractSections insights={insights} conversion={conversion} />
            ) : (
              <EmptyState
                picture="calendar-sync"
                title={t('contracts.emptyTitle')}
                message={t('contracts.emptyMessage')}
              >
                <Button label={t('contracts.add')} onPress={addContract} />
              </EmptyState>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

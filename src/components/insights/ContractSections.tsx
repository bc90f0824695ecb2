import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sumConverted } from '../../domain/currencyConversion';
import { getAverageAmount } from '../../domain/insights/contracts';
import { useFormatters } from '../../hooks/useFormatters';
import type { Contract } from '../../types/contract';
import type { CurrencyConversion } from '../../types/exchangeRate';
import type { IsoDate } from '../../types/primitives';
import { groupBy } from '../../utils/collections';
import { ListCard } from '../common/Card';
import { DetailList } from '../common/DetailRow';
import { Section } from '../common/Section';
import { ContractRow } from './ContractRow';

const COST_SECTIONS = ['beforePayday', 'later', 'upcoming'] as const;
const SECTION_NAMES = [...COST_SECTIONS, 'income', 'transfers', 'dismissed'] as const;

function getSectionName(contract: Contract, payday?: IsoDate): (typeof SECTION_NAMES)[number] {
  if (contract.status === 'dismissed') {
    return 'dismissed';
  }
  if (contract.isTransfer || contract.amountMinor > 0) {
    return contract.isTransfer ? 'transfers' : 'income';
  }
  if (!payday) {
    return 'upcoming';
  }
  return contract.nextDate < payday ? 'beforePayday' : 'later';
}

interface Props {
  contracts: readonly Contract[];
  payday?: IsoDate;
  conversion: CurrencyConversion;
}

export function ContractSections({ contracts, payday, conversion }: Props): ReactElement {
  const { t } = useTranslation('insights');
  const { formatMoney } = useFormatters();
  // A transfer between own accounts is listed once, by its outgoing side.
  const listed = contracts.filter(contract => !contract.isTransfer || contract.amountMinor < 0);
  const sections = groupBy(listed, contract => getSectionName(contract, payday));
  const costs = COST_SECTIONS.flatMap(name => sections.get(name) ?? []);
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
        const members = sections.get(name);
        return (
          members && (
            <Section
              key={name}
              title={t(`contracts.sections.${name}`)}
              detail={
                name === 'dismissed'
                  ? undefined
                  : formatMoney(sumConverted(members, conversion), { isSigned: true })
              }
            >
              <ListCard>
                {members.map(contract => (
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

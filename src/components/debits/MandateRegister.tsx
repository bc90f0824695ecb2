import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findOpenReturn, sortReturnsFirst, sumFees } from '../../domain/debits/mandates';
import type { MandateRecord } from '../../types/mandate';
import { AmountText } from '../common/AmountText';
import { AppText } from '../common/AppText';
import { HeroCard } from '../common/Card';
import { Chip, ChipRow } from '../common/Chip';
import { MandateRow } from './MandateRow';
import { MandateSearchList } from './MandateSearchList';

const FILTER_NAMES = ['all', 'returned', 'inactive'] as const;

/** The fees of the active mandates, and all mandates with those first that have a return. */
export function MandateRegister({
  mandates,
}: {
  mandates: readonly MandateRecord[];
}): ReactElement {
  const { t } = useTranslation('debits');
  const { navigate } = useNavigation();
  const [chosenFilter, setChosenFilter] = useState<(typeof FILTER_NAMES)[number]>('all');
  const active = mandates.filter(({ status }) => status === 'active');
  const mandatesByFilter = {
    all: sortReturnsFirst(mandates),
    returned: mandates.filter(findOpenReturn),
    inactive: mandates.filter(({ status }) => status !== 'active'),
  };
  const filters = FILTER_NAMES.filter(name => mandatesByFilter[name].length > 0);
  const filter = filters.includes(chosenFilter) ? chosenFilter : 'all';

  return (
    <>
      <HeroCard>
        <AppText variant="label" colour="heroTextSecondary">
          {t('register.feeTotal')}
        </AppText>
        <AmountText variant="amountLarge" colour="heroText" money={sumFees(active)} />
        <AppText variant="caption" colour="heroTextSecondary">
          {t('register.activeCount', { count: active.length })}
        </AppText>
      </HeroCard>
      <MandateSearchList
        mandates={mandatesByFilter[filter]}
        renderMandate={mandate => (
          <MandateRow
            key={mandate.id}
            mandate={mandate}
            onPress={() =>
              navigate('MandateDetail', { accountId: mandate.accountId, mandateId: mandate.id })
            }
          />
        )}
      >
        {filters.length > 1 && (
          <ChipRow>
            {filters.map(name => (
              <Chip
                key={name}
                label={`${t(`register.filters.${name}`)} · ${mandatesByFilter[name].length}`}
                isSelected={name === filter}
                onPress={() => setChosenFilter(name)}
              />
            ))}
          </ChipRow>
        )}
      </MandateSearchList>
    </>
  );
}

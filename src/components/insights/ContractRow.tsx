import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getPriceRise, isOverdue } from '../../domain/insights/contracts';
import { useToday } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import { useOwnAccountTitle } from '../../hooks/useOwnAccountTitle';
import type { Contract } from '../../types/contract';
import { AmountText } from '../common/AmountText';
import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';
import { useTransactionTile } from '../transactions/useTransactionTile';

export function ContractBadge({ contract }: { contract: Contract }): ReactElement | null {
  const { t } = useTranslation('insights');
  const { formatMoney } = useFormatters();
  const today = useToday();
  const riseMinor = getPriceRise(contract);
  if (contract.status === 'dismissed') {
    return null;
  }
  if (isOverdue(contract, today)) {
    return <Badge tone="error" label={t('contracts.overdue')} />;
  }
  return riseMinor > 0 ? (
    <Badge
      tone="warning"
      label={t('contracts.priceRise', {
        amount: formatMoney({ ...contract, amountMinor: riseMinor }),
      })}
    />
  ) : null;
}

export function ContractRow({ contract }: { contract: Contract }): ReactElement {
  const { t } = useTranslation('insights');
  const { navigate } = useNavigation();
  const { formatDate } = useFormatters();
  const ownAccountTitle = useOwnAccountTitle(
    contract,
    contract.payments.at(0)?.counterpartyIban ?? null,
  );
  const isRenamed = contract.name !== contract.payments.at(0)?.counterpartyName;
  return (
    <ListRow
      {...useTransactionTile(contract)}
      isSingleLine
      title={isRenamed ? contract.name : (ownAccountTitle ?? contract.name)}
      subtitle={`${t(`intervals.${contract.intervalMonths}`)} · ${formatDate(contract.nextDate, 'dayMonth')}`}
      onPress={() => navigate('ContractDetail', { contractId: contract.id })}
      trailing={
        <>
          <AmountText isSigned money={contract} />
          <ContractBadge contract={contract} />
        </>
      }
    />
  );
}

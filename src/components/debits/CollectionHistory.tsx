import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PALETTE } from '../../constants/colours';
import { useReturnReason } from '../../hooks/debits/useReturnReason';
import { useFormatters } from '../../hooks/useFormatters';
import type { Collection } from '../../types/mandate';
import { AmountText } from '../common/AmountText';
import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { ExpandableList } from '../payments/ExpandableList';

/** A row opens the collection's order, or the booking of its return. */
export function CollectionHistory({
  collections,
}: {
  collections: readonly Collection[];
}): ReactElement {
  const { t } = useTranslation('debits');
  const { navigate } = useNavigation();
  const { formatDate } = useFormatters();
  const describeReason = useReturnReason();

  function renderCollection(collection: Collection, index: number): ReactElement {
    const { orderId, purpose, date, debitReturn } = collection;
    return (
      <ListRow
        key={index}
        icon={debitReturn ? 'undo-2' : 'arrow-down-left'}
        tint={debitReturn ? PALETTE.coral : PALETTE.green}
        title={formatDate(date)}
        subtitle={debitReturn ? `${purpose} · ${describeReason(debitReturn.reason)}` : purpose}
        trailing={
          <>
            <AmountText money={collection} />
            {debitReturn && <Badge tone="error" label={t('returned')} />}
          </>
        }
        onPress={() =>
          debitReturn
            ? navigate('TransactionDetail', { transactionId: debitReturn.transactionId })
            : navigate('PaymentResult', { orderId })
        }
      />
    );
  }

  return (
    <Section title={t('detail.history')}>
      <ExpandableList items={collections} renderItem={renderCollection} />
    </Section>
  );
}

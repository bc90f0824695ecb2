import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatIban } from '../../domain/iban';
import {
  findMismatchIndex,
  listIdentifiedItems,
  type PaymentOrder,
} from '../../domain/payments/orders';
import type { PayeeCheck, PayeeMismatch } from '../../types/paymentOrder';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Banner } from '../common/Banner';
import { ListRow } from '../common/ListRow';
import { ExpandableList } from './ExpandableList';

interface Props {
  order: PaymentOrder;
  check: PayeeCheck;
}

function MismatchList({ order, check }: Props): ReactElement {
  const { t } = useTranslation('payments');
  const items = listIdentifiedItems(order);

  function renderMismatch(mismatch: PayeeMismatch, index: number): ReactElement {
    const { result, registeredName, reason, iban } = mismatch;
    const name = items[findMismatchIndex(items, mismatch)]?.counterparty.name;
    return (
      <ListRow
        key={index}
        title={name ?? (iban ? formatIban(iban) : t('payeeCheck.unidentified'))}
        subtitle={
          registeredName
            ? t('payeeCheck.registeredAs', { name: registeredName })
            : (reason ?? undefined)
        }
        trailing={
          <Badge
            tone={result === 'noMatch' ? 'error' : 'warning'}
            label={t(`payeeCheck.${result}.label`)}
          />
        }
      />
    );
  }
  return <ExpandableList items={check.mismatches} renderItem={renderMismatch} />;
}

/** What the Verification of Payee found, with the bank's own explanation. */
export function PayeeCheckResult({ order, check }: Props): ReactElement {
  const { t } = useTranslation('payments');
  const { mismatches, explanation } = check;
  const [{ result, registeredName, reason }] = mismatches;
  const isBatch = order.itemCount > 1;
  const bankText = [isBatch ? null : reason, explanation].filter(Boolean).join('\n');
  return (
    <>
      <Banner
        tone={mismatches.some(mismatch => mismatch.result === 'noMatch') ? 'error' : 'warning'}
        title={
          isBatch
            ? t('payeeCheck.batchTitle', { count: mismatches.length })
            : t(`payeeCheck.${result}.title`)
        }
        message={isBatch ? t('payeeCheck.batchMessage') : t(`payeeCheck.${result}.message`)}
      >
        {!isBatch && registeredName !== null && (
          <AppText variant="bodyStrong">
            {t('payeeCheck.registeredAs', { name: registeredName })}
          </AppText>
        )}
        {bankText !== '' && <AppText variant="caption">{bankText}</AppText>}
      </Banner>
      {isBatch && <MismatchList order={order} check={check} />}
    </>
  );
}

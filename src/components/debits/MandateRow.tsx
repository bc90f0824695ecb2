import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/colours';
import { findOpenReturn } from '../../domain/debits/mandates';
import { useReturnReason } from '../../hooks/debits/useReturnReason';
import type { MandateRecord, MandateStatus } from '../../types/mandate';
import { AmountText } from '../common/AmountText';
import { Badge } from '../common/Badge';
import { ListRow, type ListRowProps } from '../common/ListRow';
import { Monogram } from '../payments/Monogram';

const STATUS_TONES: Record<MandateStatus, Tone> = {
  active: 'success',
  completed: 'neutral',
  expired: 'warning',
  revoked: 'neutral',
};

export function MandateStatusBadge({ status }: { status: MandateStatus }): ReactElement {
  const { t } = useTranslation('debits');
  return <Badge tone={STATUS_TONES[status]} label={t(`status.${status}`)} />;
}

export function MandateRow({
  mandate,
  ...rowProps
}: { mandate: MandateRecord } & Partial<ListRowProps>): ReactElement {
  const { name, reference, feeMinor, status } = mandate;
  const { t } = useTranslation('debits');
  const describeReason = useReturnReason();
  const openReturn = findOpenReturn(mandate);
  return (
    <ListRow
      title={name}
      subtitle={openReturn ? describeReason(openReturn.reason) : reference}
      leading={<Monogram name={name} />}
      trailing={
        <>
          {feeMinor !== null && <AmountText money={{ amountMinor: feeMinor, currency: 'EUR' }} />}
          {status !== 'active' && <MandateStatusBadge status={status} />}
          {openReturn && <Badge tone="error" label={t('returned')} />}
        </>
      }
      {...rowProps}
    />
  );
}

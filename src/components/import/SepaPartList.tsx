import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatIban } from '../../domain/iban';
import { summariseItems } from '../../domain/payments/orders';
import { useFormatters } from '../../hooks/useFormatters';
import { isEffective, type SepaPart } from '../../services/import/sepaParts';
import { AmountText } from '../common/AmountText';
import { Badge } from '../common/Badge';
import { DetailList } from '../common/DetailRow';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { ExpandableList } from '../payments/ExpandableList';
import { STATUS_APPEARANCES } from '../payments/orderAppearance';

interface Props {
  parts: SepaPart[];
  onPartPress: (part: SepaPart) => void;
}

/** The terms of a file with one part, or each part with its terms and status. */
export function SepaPartList({ parts, onPartPress }: Props): ReactElement {
  const { t } = useTranslation(['files', 'accounts', 'payments']);
  const { formatDate } = useFormatters();

  function formatKind({ content: { kind, payload } }: SepaPart): string {
    const code = 'categoryPurposeCode' in payload ? payload.categoryPurposeCode : undefined;
    return [t(`payments:kinds.${kind}`), code === 'SALA' ? t('sepa.salaries') : code]
      .filter(Boolean)
      .join(' · ');
  }

  function formatExecution({ content, order }: SepaPart): string {
    const date = isEffective(order) ? order?.executeOn : content.executeOn;
    return date ? formatDate(date) : t('sepa.atOnce');
  }

  function renderPart(part: SepaPart, index: number): ReactElement {
    const totals = summariseItems(part.content.payload);
    const status = part.order?.status ?? 'draft';
    return (
      <ListRow
        key={part.sourceKey}
        title={`${t('sepa.part', { number: index + 1 })} · ${t('sepa.orderCount', { count: totals.itemCount })}`}
        subtitle={`${formatKind(part)}\n${part.account.name} · ${formatExecution(part)}`}
        trailing={
          <>
            <AmountText money={totals} isHidden={false} />
            <Badge
              tone={STATUS_APPEARANCES[status].tone}
              label={status === 'draft' ? t('sepa.notSent') : t(`payments:statuses.${status}`)}
            />
          </>
        }
        onPress={() => onPartPress(part)}
      />
    );
  }

  if (parts.length > 1) {
    return (
      <Section title={t('sepa.parts', { partCount: parts.length })}>
        <ExpandableList items={parts} renderItem={renderPart} />
      </Section>
    );
  }
  const [part] = parts;
  return (
    <DetailList
      details={[
        { label: t('sepa.kind'), value: formatKind(part) },
        { label: t('accounts:account'), value: part.account.name },
        {
          label: t('accounts:iban'),
          value: formatIban(part.account.iban ?? ''),
          isMonospaced: true,
        },
        { label: t('sepa.execution'), value: formatExecution(part) },
        {
          label: t('sepa.status'),
          value: part.order && t(`payments:statuses.${part.order.status}`),
        },
      ]}
    />
  );
}

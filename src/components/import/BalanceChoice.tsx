import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import type { HistoryPreview, OpeningMode } from '../../services/import/previewHistory';
import type { CurrencyCode } from '../../types/primitives';
import { ListCard } from '../common/Card';
import { DetailList } from '../common/DetailRow';
import { OptionRow } from '../common/OptionSheet';
import type { ControlProps } from '../forms/bindField';
import { FieldFrame } from '../forms/FieldFrame';

interface Props extends ControlProps<OpeningMode | null> {
  /** At least one. */
  options: HistoryPreview['balanceOptions'];
  currency: CurrencyCode;
}

/** The balance of a manual account after an import, as a choice if it is ambiguous. */
export function BalanceChoice({ options, currency, value, onChange }: Props): ReactElement {
  const { t } = useTranslation('files');
  const { formatMoney } = useFormatters();
  const label = t('history.balanceAfter');
  const selected = options.find(option => option.mode === value) ?? options[0];

  if (options.length === 1) {
    const balance = formatMoney({ amountMinor: selected.balanceMinor, currency });
    return <DetailList details={[{ label, value: balance, isMonospaced: true }]} />;
  }
  return (
    <FieldFrame label={label}>
      <ListCard>
        {options.map(({ mode, balanceMinor }) => (
          <OptionRow
            key={mode}
            title={formatMoney({ amountMinor: balanceMinor, currency }, { isHidden: false })}
            subtitle={t(`history.openingModes.${mode}`)}
            isSelected={mode === selected.mode}
            onPress={() => onChange(mode)}
          />
        ))}
      </ListCard>
    </FieldFrame>
  );
}

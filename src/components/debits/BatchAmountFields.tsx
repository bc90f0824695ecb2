import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sumFees } from '../../domain/debits/mandates';
import type { DebitForm } from '../../hooks/debits/useDebitForm';
import { AmountText } from '../common/AmountText';
import { AppText } from '../common/AppText';
import { Headline } from '../common/Headline';
import { SegmentedControl } from '../common/SegmentedControl';
import { bindField } from '../forms/bindField';
import { LargeAmountField } from '../forms/LargeAmountField';

const AMOUNT_SOURCES = ['fees', 'fixed'] as const;

/** The total of the members' own fees, or the one amount that each member pays. */
export function BatchAmountFields({
  form,
  selectedMandates,
}: Pick<DebitForm, 'form' | 'selectedMandates'>): ReactElement {
  const { t } = useTranslation(['debits', 'payments']);
  const amountSource = bindField(form, 'amountSource');
  return (
    <>
      <Headline>
        {amountSource.value === 'fixed' ? (
          <LargeAmountField form={form} name="amount" label={t('form.amountEach')} currency="EUR" />
        ) : (
          <>
            <AppText variant="label" colour="textSecondary">
              {t('payments:batch.total')}
            </AppText>
            <AmountText variant="amountLarge" isHidden={false} money={sumFees(selectedMandates)} />
          </>
        )}
        <AppText variant="caption" colour="textSecondary">
          {t('form.selectedCount', { count: selectedMandates.length })}
        </AppText>
      </Headline>
      <SegmentedControl
        {...amountSource}
        options={AMOUNT_SOURCES.map(value => ({ value, label: t(`form.amountSources.${value}`) }))}
      />
    </>
  );
}

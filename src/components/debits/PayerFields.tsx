import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatIban } from '../../domain/iban';
import type { DebitForm } from '../../hooks/debits/useDebitForm';
import { useFormatters } from '../../hooks/useFormatters';
import type { MandateRecord } from '../../types/mandate';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { LargeAmountField } from '../forms/LargeAmountField';
import { PickerField } from '../forms/PickerField';
import { MandateRow } from './MandateRow';
import { MandateSearchList } from './MandateSearchList';

interface Props extends Pick<DebitForm, 'form' | 'selectedMandates'> {
  mandates: readonly MandateRecord[];
  onAddMandate: () => void;
}

/** The amount and the mandate of a single direct debit. */
export function PayerFields({
  form,
  selectedMandates,
  mandates,
  onAddMandate,
}: Props): ReactElement {
  const { t } = useTranslation(['debits', 'payments']);
  const { formatAmountInput } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const selected = selectedMandates.at(0);

  function formatFee(mandate: MandateRecord | undefined): string {
    return mandate?.feeMinor
      ? formatAmountInput({ amountMinor: mandate.feeMinor, currency: 'EUR' })
      : '';
  }

  function selectMandate(mandate: MandateRecord): void {
    const hasTypedAmount = !['', formatFee(selected)].includes(form.getValues('amount'));
    if (!hasTypedAmount) {
      form.setValue('amount', formatFee(mandate));
    }
    form.setValue('mandateIds', [mandate.id], { shouldDirty: true });
    setIsOpen(false);
  }

  function addMandate(): void {
    setIsOpen(false);
    onAddMandate();
  }

  return (
    <>
      <LargeAmountField
        form={form}
        name="amount"
        label={t('payments:fields.amount')}
        currency="EUR"
      />
      <PickerField
        label={t('fields.payer')}
        labelDetail={selected?.reference}
        hint={selected && formatIban(selected.iban)}
        valueText={selected?.name}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={t('fields.payer')}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        footer={<Button variant="text" icon="plus" label={t('editor.add')} onPress={addMandate} />}
      >
        <MandateSearchList
          mandates={mandates}
          renderMandate={mandate => (
            <MandateRow key={mandate.id} mandate={mandate} onPress={() => selectMandate(mandate)} />
          )}
        />
      </Sheet>
    </>
  );
}

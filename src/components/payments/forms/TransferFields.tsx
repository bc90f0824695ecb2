import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatIban, isValidIban } from '../../../domain/iban';
import { MAX_SEPA_PURPOSE_LENGTH, transliteratePurpose } from '../../../domain/sepaText';
import { usePayeeBank } from '../../../hooks/payments/usePayeeBank';
import type { TransferFormValues } from '../../../hooks/payments/useTransferFields';
import type { ChangeableFields } from '../../../types/paymentAccount';
import { FormAmountField, FormTextField } from '../../forms/FormTextField';
import { LargeAmountField } from '../../forms/LargeAmountField';
import type { TextFieldProps } from '../../forms/TextField';
import { Icon } from '../../icons/Icon';
import { RecipientField } from './RecipientField';

/** For IBANs, BICs and account numbers. */
export const CODE_INPUT_PROPS = {
  isMonospaced: true,
  autoCapitalize: 'characters',
  autoCorrect: false,
  spellCheck: false,
} as const;

/** Transliterates umlauts while they are typed, so the count is that of the text that is sent. */
export function PurposeField(fieldProps: Partial<TextFieldProps>): ReactElement {
  const { t } = useTranslation('payments');
  const form = useFormContext<TransferFormValues>();
  const purpose = useWatch({ control: form.control, name: 'transfer.purpose' });
  return (
    <FormTextField
      form={form}
      name="transfer.purpose"
      label={t('fields.purpose')}
      labelDetail={`${purpose.length} / ${MAX_SEPA_PURPOSE_LENGTH}`}
      formatText={transliteratePurpose}
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

/** A German IBAN needs no BIC, so its BIC is only shown. */
function IbanFields(fieldProps: Partial<TextFieldProps>): ReactElement {
  const { t } = useTranslation(['payments', 'common']);
  const form = useFormContext<TransferFormValues>();
  const { iban, bic } = useWatch({ control: form.control, name: 'transfer' });
  const bank = usePayeeBank(iban);
  const isValid = isValidIban(iban);
  return (
    <>
      <FormTextField
        {...CODE_INPUT_PROPS}
        form={form}
        name="transfer.iban"
        nextName="transfer.purpose"
        label={t('fields.iban')}
        labelDetail={bank ? `${bank.name} · ${bank.bic}` : undefined}
        formatText={formatIban}
        style={styles.iban}
        onEndEditing={() => iban !== '' && form.trigger('transfer.iban')}
        onFocus={() => form.clearErrors('transfer.iban')}
        trailing={
          isValid && (
            <View accessible role="img" aria-label={t('form.ibanValid')} style={styles.checkMark}>
              <Icon name="circle-check" colour="primary" />
            </View>
          )
        }
        {...fieldProps}
      />
      {(bic !== '' || (isValid && !iban.startsWith('DE'))) && (
        <FormTextField
          {...CODE_INPUT_PROPS}
          form={form}
          name="transfer.bic"
          nextName="transfer.purpose"
          label={t('fields.bic')}
          labelDetail={t('common:optional')}
          {...fieldProps}
        />
      )}
    </>
  );
}

/** Amount, payee and purpose of a SEPA transfer. A bank can fix some in a standing order. */
export function TransferFields({
  changeableFields,
}: {
  changeableFields?: ChangeableFields;
}): ReactElement {
  const { t } = useTranslation('payments');
  const form = useFormContext<TransferFormValues>();
  const isFixed = (name: keyof ChangeableFields): boolean => changeableFields?.[name] === false;
  const getFixedProps = (name: keyof ChangeableFields): Partial<TextFieldProps> =>
    isFixed(name) ? { readOnly: true, hint: t('standing.fixedField') } : {};
  const amountProps = {
    form,
    name: 'transfer.amount',
    label: t('fields.amount'),
    currency: 'EUR',
  } as const;
  return (
    <>
      {isFixed('amount') ? (
        <FormAmountField {...amountProps} {...getFixedProps('amount')} />
      ) : (
        <LargeAmountField {...amountProps} />
      )}
      {isFixed('name') || isFixed('iban') ? (
        <FormTextField
          form={form}
          name="transfer.name"
          label={t('fields.recipient')}
          {...getFixedProps('name')}
        />
      ) : (
        <RecipientField />
      )}
      <IbanFields {...getFixedProps('iban')} />
      <PurposeField {...getFixedProps('purpose')} />
    </>
  );
}

const styles = StyleSheet.create({
  // Fits a German IBAN beside the check mark at a width of 320.
  iban: { letterSpacing: -0.8 },
  checkMark: { paddingRight: 12 },
});

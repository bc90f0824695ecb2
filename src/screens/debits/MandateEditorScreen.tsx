import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ListCard } from '../../components/common/Card';
import { QueryScreen } from '../../components/common/QueryView';
import { SwitchRow } from '../../components/common/SwitchRow';
import { bindField } from '../../components/forms/bindField';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormAmountField, FormTextField } from '../../components/forms/FormTextField';
import { CODE_INPUT_PROPS } from '../../components/payments/forms/TransferFields';
import { parseMandateReference } from '../../domain/debits/mandates';
import { formatTypedDate, groupDateDigits, parsePastDate } from '../../domain/debits/typedDates';
import { formatIban } from '../../domain/iban';
import { parsePositiveAmountInput } from '../../domain/money';
import { parseBic, parsePayeeName, parseSepaIban } from '../../domain/payments/fields';
import { useMandateQuery } from '../../hooks/debits/useMandateQuery';
import { useToday } from '../../hooks/useClock';
import { useFieldSchemas } from '../../hooks/useFieldSchemas';
import { useFormatters, useLanguage } from '../../hooks/useFormatters';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSaveMandateMutation } from '../../store/api/debitsApi';
import type { MandateFields, MandateRecord } from '../../types/mandate';
import type { ScreenProps } from '../../types/navigation';

function MandateForm({
  accountId,
  mandate,
}: {
  accountId: string;
  mandate?: MandateRecord;
}): ReactElement {
  const { t } = useTranslation(['debits', 'common']);
  const today = useToday();
  const language = useLanguage();
  const { formatAmountInput } = useFormatters();
  const { buildParsed, buildOptional } = useFieldSchemas();
  const [saveMandate] = useSaveMandateMutation();
  const form = useSchemaForm(
    {
      name: mandate?.name ?? '',
      iban: formatIban(mandate?.iban ?? ''),
      reference: mandate?.reference ?? '',
      signedOn: formatTypedDate(mandate?.signedOn),
      fee: mandate?.feeMinor
        ? formatAmountInput({ amountMinor: mandate.feeMinor, currency: 'EUR' })
        : '',
      holderName: mandate?.holderName ?? '',
      bic: mandate?.bic ?? '',
      lastCollectedOn: formatTypedDate(mandate?.lastCollectedOn),
      isBusiness: mandate?.scheme === 'B2B',
      isOneOff: mandate?.isOneOff ?? false,
    },
    () =>
      z
        .object({
          name: buildParsed(parsePayeeName),
          iban: buildParsed(parseSepaIban),
          reference: buildParsed(parseMandateReference),
          signedOn: buildParsed(text => parsePastDate(text, today)),
          fee: buildOptional(text => parsePositiveAmountInput(text, 'EUR', language)),
          holderName: buildOptional(parsePayeeName),
          bic: buildOptional(parseBic),
          lastCollectedOn: buildOptional(text => parsePastDate(text, today)),
          isBusiness: z.boolean(),
          isOneOff: z.boolean(),
        })
        .transform(({ fee, isBusiness, ...fields }): MandateFields => ({
          ...fields,
          feeMinor: fee,
          scheme: isBusiness ? 'B2B' : 'CORE',
        })),
  );
  const isBusiness = bindField(form, 'isBusiness');
  const isOneOff = bindField(form, 'isOneOff');
  const isUsed = mandate !== undefined && mandate.collections.length > 0;
  const optional = t('common:optional');
  // These dates can be years back, so they are typed instead of picked in a calendar.
  const dateInputProps = {
    keyboardType: 'number-pad',
    placeholder: t('editor.dateFormat'),
    formatText: groupDateDigits,
  } as const;

  return (
    <FormScreen
      title={t(mandate ? 'editor.edit' : 'editor.add')}
      form={form}
      errorFields={{ 'debits.referenceTaken': 'reference' }}
      onSave={fields => saveMandate({ accountId, mandateId: mandate?.id, fields }).unwrap()}
    >
      <FormTextField
        form={form}
        name="name"
        nextName="iban"
        label={t('columns.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        {...CODE_INPUT_PROPS}
        form={form}
        name="iban"
        nextName="reference"
        label={t('columns.iban')}
        formatText={formatIban}
      />
      <FormTextField
        {...CODE_INPUT_PROPS}
        form={form}
        name="reference"
        nextName="signedOn"
        label={t('columns.reference')}
        hint={t(isUsed ? 'editor.referenceFixed' : 'editor.referenceHint')}
        readOnly={isUsed}
      />
      <FormTextField
        {...dateInputProps}
        form={form}
        name="signedOn"
        label={t('columns.signedOn')}
      />
      <FormAmountField
        form={form}
        name="fee"
        nextName="holderName"
        label={t('columns.fee')}
        labelDetail={optional}
        currency="EUR"
      />
      <FormTextField
        form={form}
        name="holderName"
        nextName="bic"
        label={t('columns.holderName')}
        labelDetail={t('editor.holderDetail')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        {...CODE_INPUT_PROPS}
        form={form}
        name="bic"
        label={t('columns.bic')}
        labelDetail={optional}
      />
      <FormTextField
        {...dateInputProps}
        form={form}
        name="lastCollectedOn"
        label={t('editor.lastCollectedOn')}
        labelDetail={optional}
      />
      <ListCard>
        <SwitchRow
          title={t('editor.oneOff')}
          subtitle={t('editor.oneOffHint')}
          isOn={isOneOff.value}
          onChange={isOneOff.onChange}
        />
        <SwitchRow
          title={t('editor.business')}
          subtitle={t('editor.businessHint')}
          isOn={isBusiness.value}
          onChange={isBusiness.onChange}
        />
      </ListCard>
    </FormScreen>
  );
}

export function MandateEditorScreen({ route }: ScreenProps<'MandateEditor'>): ReactElement {
  const { accountId, mandateId } = route.params;
  const { t } = useTranslation('debits');
  const query = useMandateQuery(accountId, mandateId);
  if (mandateId === undefined) {
    return <MandateForm accountId={accountId} />;
  }
  return (
    <QueryScreen kind="form" title={t('editor.edit')} query={query}>
      {mandate => <MandateForm accountId={accountId} mandate={mandate} />}
    </QueryScreen>
  );
}

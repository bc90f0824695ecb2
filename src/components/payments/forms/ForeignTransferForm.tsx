import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  parseAddressPart,
  parseBic,
  parseCountryCode,
  parseForeignAccount,
  parsePayeeName,
  parsePurpose,
  requireText,
} from '../../../domain/payments/fields';
import { useTransferFields } from '../../../hooks/payments/useTransferFields';
import { useFieldSchemas, type FieldSchemas } from '../../../hooks/useFieldSchemas';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useGetOwnerAddressQuery } from '../../../store/api/paymentsApi';
import { CHARGE_BEARERS, type PostalAddress } from '../../../types/paymentDocument';
import type { OrderContent } from '../../../types/paymentOrder';
import { Banner } from '../../common/Banner';
import { QueryScreen } from '../../common/QueryView';
import { SectionHeader } from '../../common/Section';
import { bindField } from '../../forms/bindField';
import { CurrencyField } from '../../forms/CurrencyField';
import { FormTextField } from '../../forms/FormTextField';
import { LargeAmountField } from '../../forms/LargeAmountField';
import { SelectField } from '../../forms/SelectField';
import { AccountCardField } from './AccountCardField';
import { getSelectedAccount, PaymentFormLayout, type PaymentFormProps } from './PaymentFormLayout';
import { CODE_INPUT_PROPS, PurposeField } from './TransferFields';

type AddressValues = Record<'street' | 'postalCode' | 'town' | 'country', string>;
type AddressName = 'payeeAddress' | 'ownerAddress';

/** DTAZV has one line of 35 characters for the street, and one for postcode and town. */
const MAX_LENGTHS = { street: 35, postalCode: 10, town: 24 };

function getAddressValues({
  street = '',
  postalCode = '',
  town = '',
  country = '',
}: PostalAddress = {}): AddressValues {
  return { street, postalCode, town, country };
}

function buildAddressSchema({
  buildParsed,
}: FieldSchemas): z.ZodType<PostalAddress, AddressValues> {
  return z.object({
    street: buildParsed(text => parseAddressPart(requireText(text), MAX_LENGTHS.street)),
    postalCode: buildParsed(text => parseAddressPart(text, MAX_LENGTHS.postalCode)),
    town: buildParsed(text => parseAddressPart(requireText(text), MAX_LENGTHS.town)),
    country: buildParsed(parseCountryCode),
  });
}

function AddressFields({ name }: { name: AddressName }): ReactElement {
  const { t } = useTranslation(['payments', 'common']);
  const form = useFormContext<Record<AddressName, AddressValues>>();
  return (
    <>
      <SectionHeader title={t(`foreign.${name}`)} />
      <FormTextField
        form={form}
        name={`${name}.street`}
        nextName={`${name}.postalCode`}
        label={t('fields.street')}
      />
      <FormTextField
        form={form}
        name={`${name}.postalCode`}
        nextName={`${name}.town`}
        label={t('fields.postalCode')}
        labelDetail={t('common:optional')}
      />
      <FormTextField
        form={form}
        name={`${name}.town`}
        nextName={`${name}.country`}
        label={t('fields.town')}
      />
      <FormTextField
        {...CODE_INPUT_PROPS}
        form={form}
        name={`${name}.country`}
        label={t('fields.country')}
        labelDetail={t('foreign.countryHint')}
        maxLength={2}
      />
    </>
  );
}

function ForeignFields({
  accounts,
  template,
  draftId,
  previousAddress,
}: PaymentFormProps & { previousAddress: PostalAddress }): ReactElement {
  const { t } = useTranslation('payments');
  const schemas = useFieldSchemas();
  const item = template.payload?.items?.[0];
  const { iban, ...transferValues } = useTransferFields().getTransferValues(item);
  const form = useSchemaForm(
    {
      accountId: accounts[0].id,
      currency: item?.currency ?? 'USD',
      transfer: {
        ...transferValues,
        account: item?.counterparty.accountNumber ?? iban,
        bic: item?.counterparty.bic ?? '',
      },
      chargeBearer: template.payload?.chargeBearer ?? CHARGE_BEARERS[0],
      payeeAddress: getAddressValues(item?.counterparty.address),
      ownerAddress: getAddressValues({
        country: 'DE',
        ...(template.payload?.ownerAddress ?? previousAddress),
      }),
    },
    values =>
      z
        .object({
          accountId: z.string(),
          currency: z.string(),
          transfer: z.object({
            amount: schemas.buildPositiveAmount(values.currency),
            name: schemas.buildParsed(parsePayeeName),
            account: schemas.buildParsed(parseForeignAccount),
            bic: schemas.buildParsed(parseBic),
            purpose: schemas.buildParsed(parsePurpose),
          }),
          chargeBearer: z.enum(CHARGE_BEARERS),
          payeeAddress: buildAddressSchema(schemas),
          ownerAddress: buildAddressSchema(schemas),
        })
        .transform(({ accountId, currency, transfer, payeeAddress, ...terms }): OrderContent => {
          const { amount, name, account, bic, purpose } = transfer;
          const counterparty = { ...account, name, bic, address: payeeAddress };
          const items = [{ counterparty, amountMinor: amount, currency, purpose }];
          return { kind: 'foreign', accountId, executeOn: null, payload: { ...terms, items } };
        }),
  );
  const { offeredKinds } = getSelectedAccount(accounts, form.watch('accountId'));
  return (
    <PaymentFormLayout
      title={t('kinds.foreign')}
      form={form}
      draftId={draftId}
      saveLabel={t('form.reviewTransfer')}
    >
      <AccountCardField
        {...bindField(form, 'accountId')}
        label={t('fields.from')}
        accounts={accounts}
      />
      {!offeredKinds.includes('foreign') && (
        <Banner tone="info" title={t('foreign.fileTitle')} message={t('foreign.fileMessage')} />
      )}
      <LargeAmountField
        form={form}
        name="transfer.amount"
        label={t('fields.amount')}
        currency={form.watch('currency')}
      />
      <CurrencyField {...bindField(form, 'currency')} />
      <FormTextField
        form={form}
        name="transfer.name"
        nextName="transfer.account"
        label={t('fields.recipient')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        {...CODE_INPUT_PROPS}
        form={form}
        name="transfer.account"
        nextName="transfer.bic"
        label={t('foreign.account')}
      />
      <FormTextField
        {...CODE_INPUT_PROPS}
        form={form}
        name="transfer.bic"
        nextName="transfer.purpose"
        label={t('fields.bic')}
        labelDetail={t('foreign.bicHint')}
      />
      <PurposeField />
      <SelectField
        {...bindField(form, 'chargeBearer')}
        label={t('fields.charges')}
        hint={t('foreign.chargesHint')}
        options={CHARGE_BEARERS.map(value => ({
          value,
          title: t(`charges.${value}.title`),
          subtitle: t(`charges.${value}.hint`),
        }))}
      />
      <AddressFields name="payeeAddress" />
      <AddressFields name="ownerAddress" />
    </PaymentFormLayout>
  );
}

export function ForeignTransferForm(props: PaymentFormProps): ReactElement {
  const { t } = useTranslation('payments');
  return (
    <QueryScreen kind="form" title={t('kinds.foreign')} query={useGetOwnerAddressQuery()}>
      {previousAddress => <ForeignFields {...props} previousAddress={previousAddress} />}
    </QueryScreen>
  );
}

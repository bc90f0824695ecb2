import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { formatIban, parseIban } from '../../domain/iban';
import { parseAmountInput } from '../../domain/money';
import { useFieldSchemas } from '../../hooks/useFieldSchemas';
import { useFormatters, useLanguage } from '../../hooks/useFormatters';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { ACCOUNT_TYPES, type Account } from '../../types/account';
import { bindField } from '../forms/bindField';
import { CurrencyField } from '../forms/CurrencyField';
import { FormScreen } from '../forms/FormScreen';
import { FormAmountField, FormTextField } from '../forms/FormTextField';
import { SelectField } from '../forms/SelectField';
import { GroupField } from '../groups/GroupField';
import { ACCOUNT_TILES } from './accountAppearance';

const TYPES_WITHOUT_IBAN: Account['type'][] = ['cash', 'paypal'];

export type AccountFormFields = Pick<
  Account,
  'name' | 'type' | 'currency' | 'groupId' | 'openingBalanceMinor' | 'iban'
>;

interface Props {
  title: string;
  initialFields: AccountFormFields;
  /** The bank sets balance and IBAN of its accounts, and no stored account changes its currency. */
  mode: 'new' | 'manual' | 'bank';
  onSave: (fields: AccountFormFields) => Promise<unknown>;
  onSaved?: () => void;
}

export function AccountForm({ initialFields, mode, ...screenProps }: Props): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const schemas = useFieldSchemas();
  const language = useLanguage();
  const { formatAmountInput } = useFormatters();
  const { name, type, currency, groupId, openingBalanceMinor, iban } = initialFields;
  const form = useSchemaForm(
    {
      name,
      type,
      currency,
      groupId,
      openingBalanceMinor:
        openingBalanceMinor === 0
          ? ''
          : formatAmountInput({ amountMinor: openingBalanceMinor, currency }),
      iban: formatIban(iban ?? ''),
    },
    values =>
      z.object({
        name: schemas.requiredText,
        type: z.enum(ACCOUNT_TYPES),
        currency: z.string(),
        groupId: z.string().nullable(),
        openingBalanceMinor: schemas.buildParsed(text =>
          parseAmountInput(text.trim() || '0', values.currency, language),
        ),
        iban: schemas.buildOptional(mode === 'bank' ? () => iban : parseIban),
      }),
  );
  const typeOptions = ACCOUNT_TYPES.map(value => ({
    ...ACCOUNT_TILES[value],
    value,
    title: t(`types.${value}`),
  }));
  return (
    <FormScreen form={form} {...screenProps}>
      <FormTextField
        form={form}
        name="name"
        nextName={mode === 'bank' ? undefined : 'openingBalanceMinor'}
        label={t('common:name')}
        maxLength={MAX_NAME_LENGTH}
      />
      {mode !== 'bank' && (
        <FormAmountField
          form={form}
          name="openingBalanceMinor"
          allowsSign
          currency={form.watch('currency')}
          label={t('openingBalance')}
          hint={t('form.openingBalanceHint')}
        />
      )}
      <SelectField {...bindField(form, 'type')} label={t('type')} options={typeOptions} />
      {mode === 'new' && <CurrencyField {...bindField(form, 'currency')} />}
      {mode !== 'bank' &&
        (!TYPES_WITHOUT_IBAN.includes(form.watch('type')) || form.watch('iban') !== '') && (
          <FormTextField
            form={form}
            name="iban"
            isMonospaced
            autoCapitalize="characters"
            autoCorrect={false}
            formatText={formatIban}
            label={t('iban')}
            labelDetail={t('common:optional')}
            hint={t('form.ibanHint')}
          />
        )}
      <GroupField kind="account" {...bindField(form, 'groupId')} />
    </FormScreen>
  );
}

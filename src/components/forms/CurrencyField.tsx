import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetExchangeRatesQuery } from '../../store/api/ratesApi';
import type { CurrencyCode } from '../../types/primitives';
import { OptionSheet } from '../common/OptionSheet';
import type { SheetState } from '../common/Sheet';
import type { ControlProps } from './bindField';
import { PickerField } from './PickerField';
import { SearchField } from './SearchField';

export const COMMON_CURRENCIES = [
  'EUR',
  'USD',
  'CHF',
  'GBP',
  'PLN',
  'DKK',
  'SEK',
  'NOK',
  'CZK',
  'TRY',
] as const;

/** Offers the common currencies, and any other code by search, with or without a rate. */
export function CurrencySheet({
  value,
  onChange,
  ...sheetState
}: ControlProps<CurrencyCode> & SheetState): ReactElement {
  const { t } = useTranslation();
  const { data: rates = {} } = useGetExchangeRatesQuery();
  const [searchText, setSearchText] = useState('');
  const prefix = searchText.trim().toUpperCase();
  const matches = /^[A-Z]{3}$/.test(prefix)
    ? [prefix]
    : Object.keys(rates).filter(code => code.startsWith(prefix));
  const options =
    prefix === ''
      ? COMMON_CURRENCIES.map(code => ({
          value: code,
          title: code,
          subtitle: t(`currencyNames.${code}`),
        }))
      : matches.map(code => ({ value: code, title: code }));
  return (
    <OptionSheet
      {...sheetState}
      title={t('currency')}
      header={
        <SearchField
          placeholder={t('currencySearch')}
          value={searchText}
          onChange={setSearchText}
        />
      }
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

export function CurrencyField(control: ControlProps<CurrencyCode>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t('currency')}
        valueText={control.value}
        errorMessage={control.errorMessage}
        onPress={() => setIsOpen(true)}
      />
      <CurrencySheet {...control} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

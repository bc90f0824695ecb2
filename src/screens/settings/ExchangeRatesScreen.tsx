import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { COMMON_CURRENCIES } from '../../components/forms/CurrencyField';
import { SearchField } from '../../components/forms/SearchField';
import { TextPromptSheet } from '../../components/forms/TextPromptSheet';
import { parseRateInput } from '../../domain/currencyConversion';
import { useAction } from '../../hooks/useAction';
import { useDefaultCurrency } from '../../hooks/useDefaultCurrency';
import { useFormatters } from '../../hooks/useFormatters';
import { useListAccountsQuery } from '../../store/api/accountsApi';
import {
  useGetExchangeRatesQuery,
  useOverrideRateMutation,
  useResetRateMutation,
} from '../../store/api/ratesApi';
import type { ExchangeRates } from '../../types/exchangeRate';
import type { CurrencyCode } from '../../types/primitives';
import { combineQueries } from '../../utils/combineQueries';

const RATE_DECIMAL_COUNT = 5;

function RateRow({
  currency,
  rates,
}: {
  currency: CurrencyCode;
  rates: ExchangeRates;
}): ReactElement {
  const { t } = useTranslation(['settings', 'accounts']);
  const { formatDate, formatNumber } = useFormatters();
  const defaultCurrency = useDefaultCurrency();
  const [overrideRate] = useOverrideRateMutation();
  const [resetRate] = useResetRateMutation();
  const [isEditing, setIsEditing] = useState(false);
  const reset = useAction(async () => {
    await resetRate(currency).unwrap();
    setIsEditing(false);
  });
  const rate = rates[currency];
  const defaultRate = rates[defaultCurrency];
  const rateText =
    rate && defaultRate && formatNumber(rate.perUsd / defaultRate.perUsd, RATE_DECIMAL_COUNT);
  return (
    <>
      <ListRow
        title={currency}
        subtitle={
          rate &&
          t(rate.isOverridden ? 'rates.own' : 'rates.bundled', { date: formatDate(rate.date) })
        }
        trailing={
          rateText ? (
            <AppText variant="amount">{rateText}</AppText>
          ) : (
            <Badge tone="warning" label={t('accounts:rateMissing')} />
          )
        }
        onPress={() => setIsEditing(true)}
      />
      <TextPromptSheet
        title={t('rates.edit')}
        isVisible={isEditing}
        onClose={() => setIsEditing(false)}
        field={{
          label: t('rates.label', { currency: defaultCurrency }),
          placeholder: rateText,
          suffix: currency,
          keyboardType: 'decimal-pad',
          isMonospaced: true,
        }}
        onSave={text => overrideRate({ currency, perDefaultUnit: parseRateInput(text) }).unwrap()}
      >
        {rate?.isOverridden && (
          <Button variant="text" label={t('rates.reset')} onPress={reset.run} />
        )}
      </TextPromptSheet>
    </>
  );
}

export function ExchangeRatesScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const defaultCurrency = useDefaultCurrency();
  const query = combineQueries({
    rates: useGetExchangeRatesQuery(),
    accounts: useListAccountsQuery(),
  });
  const [searchText, setSearchText] = useState('');
  const prefix = searchText.trim().toUpperCase();
  return (
    <Screen title={t('rates.title')}>
      <AppText variant="caption" colour="textSecondary">
        {t('rates.explanation', { currency: defaultCurrency })}
      </AppText>
      <SearchField
        placeholder={t('common:currencySearch')}
        value={searchText}
        onChange={setSearchText}
      />
      <QueryView query={query}>
        {({ rates, accounts }) => {
          const candidates = new Set([
            ...accounts.map(account => account.currency),
            ...(prefix === '' ? COMMON_CURRENCIES : Object.keys(rates)),
          ]);
          const currencies = [...candidates].filter(
            currency => currency !== defaultCurrency && currency.startsWith(prefix),
          );
          return currencies.length > 0 ? (
            <ListCard>
              {currencies.map(currency => (
                <RateRow key={currency} currency={currency} rates={rates} />
              ))}
            </ListCard>
          ) : (
            <AppText colour="textSecondary" isCentred>
              {t('common:noMatches')}
            </AppText>
          );
        }}
      </QueryView>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PALETTE } from '../../constants/colours';
import { useAction } from '../../hooks/useAction';
import { useDefaultCurrency } from '../../hooks/useDefaultCurrency';
import { usePreferences } from '../../hooks/usePreferences';
import { useChangeDefaultCurrencyMutation } from '../../store/api/ratesApi';
import type { CurrencyCode } from '../../types/primitives';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { CurrencySheet } from '../forms/CurrencyField';
import { ChoiceRow } from './ChoiceRow';

const LANGUAGES = ['system', 'de', 'en'] as const;
const THEMES = ['system', 'light', 'dark'] as const;

export function DisplaySection(): ReactElement {
  const { t } = useTranslation('settings');
  const { navigate } = useNavigation();
  const [preferences, changePreferences] = usePreferences();
  const defaultCurrency = useDefaultCurrency();
  const [saveCurrency] = useChangeDefaultCurrencyMutation();
  const changeCurrency = useAction((currency: CurrencyCode) => saveCurrency(currency).unwrap());
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);
  return (
    <Section title={t('display')}>
      <ListCard>
        <ChoiceRow
          icon="languages"
          tint={PALETTE.blue}
          title={t('language.title')}
          options={LANGUAGES.map(value => ({ value, title: t(`language.${value}`) }))}
          value={preferences.language}
          onChange={language => changePreferences({ language })}
        />
        <ChoiceRow
          icon="moon"
          tint={PALETTE.violet}
          title={t('theme.title')}
          options={THEMES.map(value => ({ value, title: t(`theme.${value}`) }))}
          value={preferences.theme}
          onChange={theme => changePreferences({ theme })}
        />
        <ListRow
          icon="coins"
          tint={PALETTE.amber}
          title={t('defaultCurrency')}
          subtitle={defaultCurrency}
          onPress={() => setIsChoosingCurrency(true)}
        />
        <ListRow
          icon="globe"
          tint={PALETTE.teal}
          title={t('rates.title')}
          onPress={() => navigate('ExchangeRates')}
        />
      </ListCard>
      <CurrencySheet
        isVisible={isChoosingCurrency}
        onClose={() => setIsChoosingCurrency(false)}
        value={defaultCurrency}
        onChange={changeCurrency.run}
      />
    </Section>
  );
}

import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { DARK_COLOURS, LIGHT_COLOURS } from '../../constants/colours';
import { useAppContext } from '../../hooks/usePlatform';
import { useAppSelector } from '../../hooks/useStore';
import { ThemeContext } from '../../hooks/useTheme';
import { createI18n } from '../../i18n';
import { resolveLanguage } from '../../services/preferences/preferences';

/** Provides the chosen language and theme, or those of the phone. */
export function PreferencesProvider({ children }: PropsWithChildren): ReactElement {
  const { deviceLocale } = useAppContext();
  const preferences = useAppSelector(state => state.preferences);
  const systemTheme = useColorScheme();
  const isDark = (preferences.theme === 'system' ? systemTheme : preferences.theme) === 'dark';
  const language = resolveLanguage(preferences.language, deviceLocale.getLanguageTag());
  const i18n = useMemo(() => createI18n(language), [language]);
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={isDark ? DARK_COLOURS : LIGHT_COLOURS}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        {children}
      </ThemeContext>
    </I18nextProvider>
  );
}

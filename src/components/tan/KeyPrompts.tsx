import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { formatHexLines } from '../../domain/rsaKeys';
import { createStyleHook } from '../../hooks/useTheme';
import type { BankPrompt } from '../../types/bankPrompt';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { PinInput } from './PinPrompt';
import { PromptHeader } from './PromptHeader';
import { SummaryRows } from './SummaryRows';

const HASH_BYTES_PER_LINE = 8;

export function KeyPasswordPrompt({ prompt }: { prompt: BankPrompt<'keyPassword'> }): ReactElement {
  const { t } = useTranslation('keys');
  const { bankName, summaryRows } = prompt;
  return (
    <>
      <PromptHeader
        picture={<IconTile icon="file-key" size={56} />}
        title={t(summaryRows.length > 0 ? 'prompt.signTitle' : 'prompt.passwordTitle')}
        caption={bankName}
      />
      <SummaryRows rows={summaryRows} />
    </>
  );
}

export function KeyPasswordInput({ prompt }: { prompt: BankPrompt<'keyPassword'> }): ReactElement {
  const { t } = useTranslation('keys');
  return (
    <>
      {prompt.isRetry && <Banner tone="error" title={t('errors.wrongPassword')} />}
      <PinInput prompt={prompt} />
    </>
  );
}

export function BankKeyPrompt({ prompt }: { prompt: BankPrompt<'bankKey'> }): ReactElement {
  const { t } = useTranslation('keys');
  const styles = useStyles();
  return (
    <>
      <PromptHeader
        picture={<IconTile icon="fingerprint-pattern" size={56} />}
        title={t('prompt.bankKeyTitle')}
        caption={prompt.bankName}
      />
      {prompt.hasChanged && <Banner tone="warning" title={t('prompt.bankKeyChanged')} />}
      <AppText isCentred>{t('prompt.bankKeyText')}</AppText>
      {prompt.fingerprints.map(({ purpose, hash }) => (
        <View key={purpose} style={styles.fingerprint}>
          <AppText variant="label" colour="textSecondary" isCentred>
            {t(`prompt.fingerprints.${purpose}`)}
          </AppText>
          <AppText selectable variant="amount" isCentred style={styles.hash}>
            {formatHexLines(hash, HASH_BYTES_PER_LINE).join('\n')}
          </AppText>
        </View>
      ))}
    </>
  );
}

export function BankKeyActions({ prompt }: { prompt: BankPrompt<'bankKey'> }): ReactElement {
  const { t } = useTranslation(['keys', 'common']);
  return (
    <>
      <Button label={t('prompt.bankKeyConfirm')} onPress={prompt.submit} />
      <Button variant="text" label={t('common:cancel')} onPress={prompt.cancel} />
    </>
  );
}

const useStyles = createStyleHook(colours =>
  StyleSheet.create({
    fingerprint: {
      padding: 14,
      gap: 6,
      borderRadius: RADIUS.field,
      backgroundColor: colours.background,
    },
    hash: { letterSpacing: 0.5 },
  }),
);

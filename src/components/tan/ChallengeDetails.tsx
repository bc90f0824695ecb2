import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { createStyleHook } from '../../hooks/useTheme';
import type { SummaryRow } from '../../types/bankPrompt';
import type { TanChallenge } from '../../types/tan';
import { AppText } from '../common/AppText';
import { SummaryRows } from './SummaryRows';

interface Props {
  bankName: string;
  challenge: TanChallenge;
  summaryRows: SummaryRow[];
}

/** The bank's own words, what is being authorised, and on which device. */
export function ChallengeDetails({ bankName, challenge, summaryRows }: Props): ReactElement {
  const { t } = useTranslation('logins');
  const styles = useStyles();
  const { method, mediumName, text } = challenge;
  const deviceRow = mediumName
    ? { label: t('prompt.device'), value: `${method.name} · ${mediumName}` }
    : { label: t('detail.tanMethod'), value: method.name };
  return (
    <>
      <View style={styles.message}>
        <AppText variant="label" colour="textSecondary">
          {t('prompt.bankSays', { bankName })}
        </AppText>
        <AppText selectable>{text || t(`methodKinds.${method.kind}`)}</AppText>
      </View>
      <SummaryRows rows={[...summaryRows, deviceRow]} />
    </>
  );
}

const useStyles = createStyleHook(colours =>
  StyleSheet.create({
    message: {
      paddingHorizontal: 14,
      paddingVertical: 10,
      gap: 2,
      borderRadius: RADIUS.field,
      backgroundColor: colours.background,
    },
  }),
);

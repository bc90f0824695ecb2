import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { PALETTE } from '../../constants/colours';

const TOPICS = [
  { name: 'phone', icon: 'smartphone', tint: PALETTE.teal },
  { name: 'relay', icon: 'cloud', tint: PALETTE.blue },
  { name: 'addOns', icon: 'shopping-bag', tint: PALETTE.amber },
  { name: 'tracking', icon: 'eye-off', tint: PALETTE.violet },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('privacy.title')}>
      {TOPICS.map(({ name, ...tile }) => (
        <Card key={name} style={styles.card}>
          <ListRow {...tile} title={t(`privacy.${name}.title`)} />
          <AppText>{t(`privacy.${name}.text`)}</AppText>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: 6, gap: 0 } });

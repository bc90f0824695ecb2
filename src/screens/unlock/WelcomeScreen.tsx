import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { BrandedContent } from '../../components/unlock/BrandedContent';
import { PALETTE } from '../../constants/colours';
import type { ScreenProps } from '../../types/navigation';

const FEATURES = [
  { name: 'accounts', icon: 'landmark', tint: PALETTE.teal },
  { name: 'insight', icon: 'chart-pie', tint: PALETTE.amber },
  { name: 'privacy', icon: 'shield-check', tint: PALETTE.violet },
] as const;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation(['unlock', 'backup']);
  return (
    <Screen
      footer={
        <>
          <Button
            label={t('welcome.start')}
            onPress={() => navigation.navigate('CreatePassword')}
          />
          <Button
            variant="text"
            label={t('backup:restore.title')}
            onPress={() => navigation.navigate('RestoreBackup')}
          />
        </>
      }
    >
      <BrandedContent title={t('welcome.title')} message={t('welcome.message')}>
        <ListCard>
          {FEATURES.map(({ name, ...tile }) => (
            <ListRow
              key={name}
              {...tile}
              title={t(`welcome.${name}.title`)}
              subtitle={t(`welcome.${name}.text`)}
            />
          ))}
        </ListCard>
      </BrandedContent>
    </Screen>
  );
}

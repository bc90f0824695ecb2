import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { useEraseAllData } from '../../hooks/useEraseAllData';
import type { ScreenProps } from '../../types/navigation';

export function ForgotPasswordScreen({ navigation }: ScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation(['unlock', 'backup']);
  const erase = useEraseAllData();
  return (
    <Screen title={t('forgot.title')}>
      <EmptyState picture="key-round" title={t('forgot.heading')} message={t('forgot.message')}>
        <Button
          label={t('backup:restore.title')}
          onPress={() => navigation.navigate('RestoreBackup')}
        />
        <Button variant="destructiveText" label={t('forgot.startAgain')} onPress={erase.run} />
      </EmptyState>
    </Screen>
  );
}

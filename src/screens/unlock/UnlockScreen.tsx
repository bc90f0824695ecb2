import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { TextField } from '../../components/forms/TextField';
import { Icon } from '../../components/icons/Icon';
import { BiometricUnlockButton } from '../../components/unlock/BiometricUnlockButton';
import { BrandedContent } from '../../components/unlock/BrandedContent';
import { useBiometrics } from '../../hooks/useBiometrics';
import { usePasswordUnlock } from '../../hooks/usePasswordUnlock';
import type { ScreenProps } from '../../types/navigation';

export function UnlockScreen({ navigation }: ScreenProps<'Unlock'>): ReactElement {
  const { t } = useTranslation('unlock');
  const biometrics = useBiometrics();
  const { password, setPassword, errorMessage, isLockedOut, unlock } = usePasswordUnlock();
  return (
    <Screen>
      <BrandedContent title={t('title')} message={t('message')}>
        <TextField
          isSecret
          label={t('password')}
          value={password}
          onChangeText={setPassword}
          errorMessage={errorMessage}
          readOnly={isLockedOut}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={unlock.run}
        />
        <Button
          label={t('submit')}
          isDisabled={isLockedOut}
          isLoading={unlock.isRunning}
          onPress={unlock.run}
        />
        {biometrics?.isEnabled && <BiometricUnlockButton biometrics={biometrics} />}
      </BrandedContent>
      <View>
        <Button
          variant="text"
          label={t('forgot.title')}
          onPress={() => navigation.navigate('ForgotPassword')}
        />
        <View style={styles.note}>
          <Icon name="lock" size={14} colour="textSecondary" />
          <AppText variant="caption" colour="textSecondary" style={styles.noteText}>
            {t('storageNote')}
          </AppText>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  noteText: { flexShrink: 1 },
});

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { DARK_COLOURS } from '../../constants/colours';
import { RADIUS, SCREEN_MARGIN } from '../../constants/layout';
import { readGiroCode } from '../../formats/girocode/giroCode';
import { useAction } from '../../hooks/useAction';
import { useAppContext, usePlatformComponents } from '../../hooks/usePlatform';
import type { ScreenProps } from '../../types/navigation';

export function ScanGiroCodeScreen({
  route,
  navigation,
}: ScreenProps<'ScanGiroCode'>): ReactElement {
  const { t } = useTranslation('payments');
  const { clock } = useAppContext();
  const { QrScanner } = usePlatformComponents();
  const [isUnavailable, setIsUnavailable] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const template = route.params?.template ?? { kind: 'transfer' };
  const openSettings = useAction(async () => Linking.openSettings());
  const applyCode = useAction(
    async (text: string) => {
      const payload = { items: [readGiroCode(text)] };
      // The camera can report the code once more while this screen closes.
      if (navigation.isFocused()) {
        navigation.popTo('PaymentForm', {
          template: { ...template, payload },
          scannedAt: clock.getTimestamp(),
        });
      }
    },
    message => setErrorMessage(message),
  );
  const enterManually = (): void =>
    route.params ? navigation.goBack() : navigation.replace('PaymentForm', { template });

  if (isUnavailable) {
    return (
      <Screen kind="form" title={t('scan.title')}>
        <EmptyState
          picture="scan-line"
          tone="warning"
          title={t('scan.unavailableTitle')}
          message={t('scan.unavailableMessage')}
        >
          <Button label={t('scan.openSettings')} onPress={openSettings.run} />
          <Button variant="text" label={t('scan.enterManually')} onPress={enterManually} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      kind="form"
      title={t('scan.title')}
      hasOwnScrolling
      footer={
        <>
          {errorMessage ? (
            <Banner tone="error" title={errorMessage} />
          ) : (
            <AppText colour="textSecondary" isCentred>
              {t('scan.hint')}
            </AppText>
          )}
          <Button variant="text" label={t('scan.enterManually')} onPress={enterManually} />
        </>
      }
    >
      <View style={styles.camera}>
        <QrScanner onScan={applyCode.run} onUnavailable={() => setIsUnavailable(true)} />
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <View style={styles.viewfinder} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  camera: {
    flex: 1,
    marginHorizontal: SCREEN_MARGIN,
    marginVertical: 8,
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
    backgroundColor: DARK_COLOURS.background,
  },
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  viewfinder: {
    width: '78%',
    aspectRatio: 1,
    borderRadius: RADIUS.sheet,
    borderWidth: 3,
    borderColor: DARK_COLOURS.accent,
  },
});

import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PALETTE } from '../../constants/colours';
import { useOpenDebitForm } from '../../hooks/useAddOns';
import type { FormKind } from '../../types/paymentTemplate';
import { Sheet, type SheetState } from '../common/Sheet';
import { FeatureTile, GridTile } from '../payments/MenuTiles';
import { ORDER_TILES } from '../payments/orderAppearance';

const GRID_KINDS = ['instant', 'scheduled', 'standing', 'internal', 'batch', 'foreign'] as const;
const DEBIT_KINDS = ['debit', 'batchDebit'] as const;

/** The menu of the tab bar's centre button. */
export function CreateMenu(sheetState: SheetState): ReactElement {
  const { t } = useTranslation(['payments', 'common', 'transactions']);
  const { navigate } = useNavigation();
  const openDebitForm = useOpenDebitForm();
  const chosenActionRef = useRef<(() => void) | null>(null);

  function runAfterClosing(action: () => void): void {
    chosenActionRef.current = action;
    sheetState.onClose();
  }

  function runChosenAction(): void {
    chosenActionRef.current?.();
    chosenActionRef.current = null;
  }

  const openForm = (kind: FormKind): void =>
    runAfterClosing(() => navigate('PaymentForm', { template: { kind } }));

  return (
    <Sheet {...sheetState} title={t('common:create')} onHidden={runChosenAction}>
      <View style={styles.features}>
        <FeatureTile
          icon="send"
          title={t('kinds.transfer')}
          subtitle={t('menu.transferHint')}
          onPress={() => openForm('transfer')}
        />
        <FeatureTile
          isAccent
          icon="scan-line"
          title={t('scan.title')}
          subtitle={t('menu.scanHint')}
          onPress={() => runAfterClosing(() => navigate('ScanGiroCode'))}
        />
      </View>
      <View style={styles.grid}>
        {GRID_KINDS.map(kind => (
          <GridTile
            key={kind}
            {...ORDER_TILES[kind]}
            title={t(`menu.${kind}`)}
            onPress={() => openForm(kind)}
          />
        ))}
        {DEBIT_KINDS.map(kind => (
          <GridTile
            key={kind}
            {...ORDER_TILES[kind]}
            title={t(`menu.${kind}`)}
            onPress={() => runAfterClosing(() => openDebitForm.run({ kind }))}
          />
        ))}
        <GridTile
          icon="banknote"
          tint={PALETTE.amber}
          title={t('transactions:manual.addCash')}
          onPress={() => runAfterClosing(() => navigate('NewTransaction'))}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  features: { flexDirection: 'row', gap: 12 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useStore';
import { createStyleHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { Icon, type IconName } from '../icons/Icon';

interface ActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

function QuickAction({ icon, label, onPress, isDisabled }: ActionProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable disabled={isDisabled} onPress={onPress} style={styles.action}>
      <View style={styles.tile}>
        <Icon name={icon} size={22} colour="primary" />
      </View>
      <AppText variant="smallLabel" maxFontSizeMultiplier={1.1}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function QuickActions(): ReactElement {
  const { t } = useTranslation(['accounts', 'payments', 'files']);
  const isOnline = useIsOnline();
  const styles = useStyles();
  const { navigate } = useNavigation();
  return (
    <View style={styles.row}>
      <QuickAction
        icon="send"
        label={t('payments:send')}
        isDisabled={!isOnline}
        onPress={() => navigate('PaymentForm', { template: { kind: 'transfer' } })}
      />
      <QuickAction
        icon="list"
        label={t('quickActions.transactions')}
        onPress={() => navigate('Transactions')}
      />
      <QuickAction
        icon="calendar-sync"
        label={t('quickActions.contracts')}
        onPress={() => navigate('Contracts')}
      />
      <QuickAction
        icon="file-text"
        label={t('files:statements.shortTitle')}
        onPress={() => navigate('Statements')}
      />
    </View>
  );
}

const useStyles = createStyleHook(colours =>
  StyleSheet.create({
    row: { flexDirection: 'row', justifyContent: 'space-around' },
    action: { minWidth: 66, alignItems: 'center', gap: 6 },
    tile: {
      width: 52,
      height: 52,
      borderRadius: 16,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colours.primaryContainer,
    },
  }),
);

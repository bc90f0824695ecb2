import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBankRefresh } from '../../hooks/useBankRefresh';
import { Touchable } from '../common/Touchable';
import { Icon } from '../icons/Icon';

/** Makes a caption refresh all banks, for users who cannot pull the list. */
export function RefreshTrigger({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation('logins');
  const refresh = useBankRefresh();
  return (
    <Touchable
      accessibilityHint={t('detail.refresh')}
      hitSlop={13}
      onPress={() => refresh.run()}
      style={styles.trigger}
    >
      {children}
      <Icon name="refresh-cw" size={13} colour="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  trigger: { alignSelf: 'flex-start', flexDirection: 'row', alignItems: 'center', gap: 6 },
});

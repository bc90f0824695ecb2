import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Money } from '../../types/primitives';
import { AmountText } from '../common/AmountText';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

interface Props {
  leading: ReactNode;
  title: string;
  money: Money;
  subtitle: string;
  dateText: string;
  badge?: ReactNode;
  onPress: () => void;
}

/** Unlike in `ListRow`, the lower lines extend below the amount, so long German words fit. */
export function PaymentRow({
  leading,
  title,
  money,
  subtitle,
  dateText,
  badge,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {leading}
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.text}>
            {title}
          </AppText>
          <AmountText money={money} />
        </View>
        {subtitle !== '' && (
          <AppText variant="caption" colour="textSecondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
        <View style={styles.line}>
          <AppText variant="caption" colour="textSecondary" style={styles.text}>
            {dateText}
          </AppText>
          {badge}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 11, flexDirection: 'row', alignItems: 'center', gap: 12 },
  lines: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 },
});

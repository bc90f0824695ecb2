import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { ListCard } from './Card';

interface Props {
  label: string;
  value: string;
  /** For amounts, IBANs and references. */
  isMonospaced?: boolean;
}

/** A label with its value. A value that does not fit beside the label moves below it. */
export function DetailRow({ label, value, isMonospaced }: Props): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText variant="caption" colour="textSecondary">
        {label}
      </AppText>
      <AppText selectable variant={isMonospaced ? 'amount' : 'bodyStrong'} style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

export type Detail = Omit<Props, 'value'> & { value: string | null | undefined };

/** A card with those of the `details` that have a value. */
export function DetailList({ details }: { details: readonly Detail[] }): ReactElement {
  return (
    <ListCard>
      {details.map(({ value, ...detail }) =>
        value ? <DetailRow key={detail.label} {...detail} value={value} /> : null,
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 16,
  },
  value: { flexShrink: 1, maxWidth: '100%' },
});

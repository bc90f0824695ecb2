import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatIban } from '../../domain/iban';
import { getRemittanceText } from '../../domain/payments/fields';
import type { DocumentOrder } from '../../types/paymentDocument';
import { AmountText } from '../common/AmountText';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { ExpandableList } from './ExpandableList';

interface Props {
  items: readonly DocumentOrder[];
  /** Shows the amounts in privacy mode too, because the user must check them. */
  isDraft: boolean;
  onItemPress?: (index: number) => void;
}

/** The payments of a batch, each with its full IBAN. */
export function ItemList({ items, isDraft, onItemPress }: Props): ReactElement {
  function renderItem(item: DocumentOrder, index: number): ReactElement {
    const purpose = getRemittanceText(item);
    const content = (
      <>
        <View style={styles.heading}>
          <AppText variant="bodyStrong" style={styles.name}>
            {item.counterparty.name}
          </AppText>
          <AmountText money={item} isHidden={isDraft ? false : undefined} />
        </View>
        <AppText variant="amountSmall" colour="textSecondary">
          {formatIban(item.counterparty.iban ?? '')}
        </AppText>
        {purpose !== '' && (
          <AppText variant="caption" colour="textSecondary">
            {purpose}
          </AppText>
        )}
      </>
    );
    return onItemPress ? (
      <Touchable key={index} onPress={() => onItemPress(index)} style={styles.row}>
        {content}
      </Touchable>
    ) : (
      <View key={index} accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return <ExpandableList items={items} renderItem={renderItem} />;
}

const styles = StyleSheet.create({
  row: { paddingVertical: 11, gap: 1 },
  heading: { flexDirection: 'row', gap: 12 },
  name: { flex: 1 },
});

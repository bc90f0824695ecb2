import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sumAmounts } from '../../../domain/money';
import type { DocumentOrder } from '../../../types/paymentDocument';
import { AmountText } from '../../common/AmountText';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Headline } from '../../common/Headline';
import type { ControlProps } from '../../forms/bindField';
import { ItemList } from '../ItemList';
import { BatchItemSheet } from './BatchItemSheet';

/** An edit applies to the list as it was when the sheet opened, so a double tap has one effect. */
interface ItemEdit {
  items: DocumentOrder[];
  index: number;
  isVisible: boolean;
}

/** The total of a batch and its editable items. */
export function BatchItemsField({
  value: items,
  onChange,
}: ControlProps<DocumentOrder[]>): ReactElement {
  const { t } = useTranslation('payments');
  const [edit, setEdit] = useState<ItemEdit | null>(null);
  const openEditor = (index: number): void => setEdit({ items, index, isVisible: true });
  const closeEditor = (): void => setEdit(current => current && { ...current, isVisible: false });

  function applyEdit({ items: previous, index }: ItemEdit, item: DocumentOrder | null): void {
    onChange([...previous.slice(0, index), ...(item ? [item] : []), ...previous.slice(index + 1)]);
    closeEditor();
  }

  return (
    <>
      <Headline>
        <AppText variant="label" colour="textSecondary">
          {t('batch.total')}
        </AppText>
        <AmountText
          variant="amountLarge"
          isHidden={false}
          money={{ amountMinor: sumAmounts(items), currency: 'EUR' }}
        />
        <AppText variant="caption" colour="textSecondary" isCentred>
          {items.length > 0 ? t('paymentCount', { count: items.length }) : t('batch.emptyHint')}
        </AppText>
      </Headline>
      {items.length > 0 && <ItemList isDraft items={items} onItemPress={openEditor} />}
      <Button
        variant="dashed"
        icon="plus"
        label={t('batch.addItem')}
        onPress={() => openEditor(items.length)}
      />
      {edit && (
        <BatchItemSheet
          key={edit.index}
          item={edit.items[edit.index]}
          isVisible={edit.isVisible}
          onChange={item => applyEdit(edit, item)}
          onClose={closeEditor}
          onHidden={() => setEdit(current => (current?.isVisible ? current : null))}
        />
      )}
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';

const PAGE_SIZE = 25;

interface Props<Item> {
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement;
}

/** A card that renders a long list one page at a time. */
export function ExpandableList<Item>({ items, renderItem }: Props<Item>): ReactElement {
  const { t } = useTranslation('payments');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <ListCard>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <ListRow
          title={t('showMore', { hiddenCount: items.length - visibleCount })}
          titleColour="primary"
          onPress={() => setVisibleCount(visibleCount + 4 * PAGE_SIZE)}
        />
      )}
    </ListCard>
  );
}

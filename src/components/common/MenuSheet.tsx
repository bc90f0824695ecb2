import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet, type SheetState } from './Sheet';

export interface MenuItem extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tint' | 'isDisabled' | 'trailing'
> {
  onPress: () => void;
}

interface Props {
  title?: string;
  /** `false` stands for an item that does not apply. */
  items: readonly (MenuItem | false)[];
}

/** A list of actions. The chosen one runs after the sheet has closed. */
export function MenuSheet({ items, ...sheetProps }: Props & SheetState): ReactElement {
  const chosenItemRef = useRef<MenuItem | null>(null);

  function runChosenItem(): void {
    chosenItemRef.current?.onPress();
    chosenItemRef.current = null;
  }

  return (
    <Sheet {...sheetProps} onHidden={runChosenItem}>
      <View>
        {items
          .filter(item => item !== false)
          .map(item => (
            <ListRow
              key={item.title}
              {...item}
              onPress={() => {
                chosenItemRef.current = item;
                sheetProps.onClose();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}

/** The "more" button of a header, with its menu. */
export function MenuButton(menuProps: Props): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <IconButton icon="ellipsis" label={t('moreActions')} onPress={() => setIsVisible(true)} />
      <MenuSheet {...menuProps} isVisible={isVisible} onClose={() => setIsVisible(false)} />
    </>
  );
}

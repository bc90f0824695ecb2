import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PALETTE } from '../../constants/colours';
import { MenuSheet } from '../common/MenuSheet';
import type { SheetState } from '../common/Sheet';

/** The menu of the tab bar's centre button. */
export function CreateMenu(sheetState: SheetState): ReactElement {
  const { t } = useTranslation(['common', 'transactions']);
  const navigation = useNavigation();
  return (
    <MenuSheet
      {...sheetState}
      title={t('create')}
      items={[
        {
          title: t('transactions:manual.addCash'),
          icon: 'banknote',
          tint: PALETTE.amber,
          onPress: () => navigation.navigate('NewTransaction'),
        },
      ]}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_ICON_NAMES, type CategoryIconName } from '../../constants/categoryIcons';
import { PALETTE } from '../../constants/colours';
import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/layout';
import { Card } from '../common/Card';
import { Touchable } from '../common/Touchable';
import type { ControlProps } from '../forms/bindField';
import { FieldFrame } from '../forms/FieldFrame';
import { Icon } from '../icons/Icon';

const COLOUR_NAMES = Object.keys(PALETTE) as (keyof typeof PALETTE)[];

export function ColourPicker({ value, onChange }: ControlProps<string>): ReactElement {
  const { t } = useTranslation('categories');
  return (
    <FieldFrame label={t('form.colour')}>
      <View role="radiogroup" style={styles.colourGrid}>
        {COLOUR_NAMES.map(name => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`colours.${name}`)}
            aria-checked={PALETTE[name] === value}
            onPress={() => onChange(PALETTE[name])}
            style={[styles.swatch, { backgroundColor: PALETTE[name] }]}
          >
            {PALETTE[name] === value && <Icon name="check" colour="heroText" />}
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}

export function IconPicker({
  value,
  onChange,
  tint,
}: ControlProps<CategoryIconName> & { tint: string }): ReactElement {
  const { t } = useTranslation('categories');
  return (
    <FieldFrame label={t('form.icon')}>
      <Card role="radiogroup" style={styles.iconGrid}>
        {CATEGORY_ICON_NAMES.map((name, index) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t('form.iconNumber', { number: index + 1 })}
            aria-checked={name === value}
            onPress={() => onChange(name)}
            style={styles.iconCell}
          >
            <View style={[styles.iconTile, name === value && { backgroundColor: tint }]}>
              <Icon name={name} size={22} colour={name === value ? 'heroText' : 'textSecondary'} />
            </View>
          </Touchable>
        ))}
      </Card>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  colourGrid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  swatch: {
    flexGrow: 1,
    flexBasis: '22%',
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
  iconGrid: { padding: 8, flexDirection: 'row', flexWrap: 'wrap', gap: 0 },
  iconCell: { width: '16.66%', alignItems: 'center' },
  iconTile: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

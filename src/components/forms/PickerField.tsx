import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';
import { IconTile, type IconTileProps } from '../common/IconTile';
import { Touchable } from '../common/Touchable';
import { Icon, type IconName } from '../icons/Icon';
import { FieldFrame, useFieldStyles, type FieldProps } from './FieldFrame';

interface Props extends FieldProps, Partial<Pick<IconTileProps, 'icon' | 'tint'>> {
  /** The current choice; `undefined` shows a prompt to choose. */
  valueText: string | undefined;
  trailingIcon?: IconName;
  onPress: () => void;
}

/** Looks like a text field and opens a sheet. */
export function PickerField({
  valueText,
  icon,
  tint,
  trailingIcon = 'chevron-down',
  onPress,
  ...fieldProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const text = valueText ?? t('choose');
  return (
    <FieldFrame {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={onPress}
        style={[fieldStyles.box, styles.box, !!fieldProps.errorMessage && fieldStyles.invalid]}
      >
        {icon && <IconTile icon={icon} tint={tint} size={32} />}
        <AppText
          colour={valueText ? 'text' : 'textSecondary'}
          numberOfLines={1}
          style={styles.value}
        >
          {text}
        </AppText>
        <Icon name={trailingIcon} size={18} colour="textSecondary" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ box: { paddingRight: 16, gap: 10 }, value: { flex: 1 } });

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import type { ColourName } from '../../constants/colours';
import { Icon } from '../icons/Icon';
import { AppText } from './AppText';
import { IconTile, type IconTileProps } from './IconTile';
import { Touchable } from './Touchable';

export interface ListRowProps
  extends Partial<Pick<IconTileProps, 'icon' | 'tint'>>, AccessibilityProps {
  title: string;
  titleColour?: ColourName;
  subtitle?: string;
  /** Cuts title and subtitle after one line each, for users' and banks' texts. */
  isSingleLine?: boolean;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Stacked at the right edge. A row with `onPress` has a chevron here by default. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  titleColour,
  subtitle,
  isSingleLine,
  icon,
  tint,
  onPress,
  isDisabled,
  leading = icon && <IconTile icon={icon} tint={tint} />,
  trailing = onPress && <Icon name="chevron-right" size={18} colour="textSecondary" />,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const lineCount = isSingleLine ? 1 : undefined;
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" colour={titleColour} numberOfLines={lineCount}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" colour="textSecondary" numberOfLines={lineCount}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </>
  );
  return onPress ? (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} {...accessibilityProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
  trailing: { alignItems: 'flex-end' },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColourName } from '../../constants/colours';
import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/layout';
import { createStyleHook } from '../../hooks/useTheme';
import { Icon, type IconName } from '../icons/Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  /** For screen readers. */
  label: string;
  onPress: () => void;
  /** Leaves out the tile, for use inside a field or a row. */
  isPlain?: boolean;
  isDisabled?: boolean;
  colour?: ColourName;
}

export function IconButton({
  icon,
  label,
  onPress,
  isPlain,
  isDisabled,
  colour,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, !isPlain && styles.tile]}
    >
      <Icon name={icon} colour={colour} />
    </Touchable>
  );
}

const useStyles = createStyleHook(colours =>
  StyleSheet.create({
    button: {
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
    },
    tile: {
      borderRadius: RADIUS.field,
      borderWidth: 1,
      borderColor: colours.divider,
      backgroundColor: colours.surface,
    },
  }),
);

import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ColourName } from '../../constants/colours';
import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/layout';
import { createStyleHook, useColours } from '../../hooks/useTheme';
import { Icon, type IconName } from '../icons/Icon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const LABEL_COLOURS = {
  primary: 'onPrimary',
  outline: 'primary',
  dashed: 'primary',
  text: 'primary',
  destructive: 'onPrimary',
  destructiveText: 'error',
} satisfies Record<string, ColourName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLOURS;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isLoading,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colours = useColours();
  const colour = LABEL_COLOURS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      {isLoading ? (
        <ActivityIndicator color={colours[colour]} />
      ) : (
        icon && <Icon name={icon} colour={colour} />
      )}
      <AppText variant="button" colour={colour} isCentred style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(colours =>
  StyleSheet.create({
    button: {
      minHeight: 56,
      paddingHorizontal: 20,
      paddingVertical: 8,
      borderRadius: RADIUS.pill,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
    },
    label: { flexShrink: 1 },
    primary: { backgroundColor: colours.primary },
    outline: { borderWidth: 1, borderColor: colours.primary },
    dashed: {
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colours.border,
      borderRadius: RADIUS.card,
    },
    text: { minHeight: MIN_TOUCH_SIZE },
    destructive: { backgroundColor: colours.error },
    destructiveText: { minHeight: MIN_TOUCH_SIZE },
  }),
);

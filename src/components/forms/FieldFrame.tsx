import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FIELD_HEIGHT, RADIUS } from '../../constants/layout';
import { createStyleHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';

export interface FieldProps {
  label: string;
  /** At the right of the label, such as a character count. */
  labelDetail?: string;
  /** Below the field, unless there is an error. */
  hint?: string;
  errorMessage?: string;
}

/** The label above a control, and the hint or error below it. */
export function FieldFrame({
  label,
  labelDetail,
  hint,
  errorMessage,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  const styles = useFieldStyles();
  return (
    <View style={styles.frame}>
      <View style={styles.labels}>
        <AppText variant="label" colour="textSecondary">
          {label}
        </AppText>
        {labelDetail ? (
          <AppText
            variant="caption"
            colour="textSecondary"
            numberOfLines={1}
            style={styles.labelDetail}
          >
            {labelDetail}
          </AppText>
        ) : null}
      </View>
      {children}
      {errorMessage ? (
        <AppText role="alert" variant="caption" colour="error">
          {errorMessage}
        </AppText>
      ) : null}
      {hint && !errorMessage ? (
        <AppText variant="caption" colour="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

export const useFieldStyles = createStyleHook(colours =>
  StyleSheet.create({
    frame: { gap: 6 },
    labels: { flexDirection: 'row', justifyContent: 'space-between', gap: 12 },
    labelDetail: { flexShrink: 1 },
    box: {
      minHeight: FIELD_HEIGHT,
      paddingLeft: 14,
      paddingRight: 4,
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: RADIUS.field,
      borderWidth: 1,
      borderColor: colours.border,
      backgroundColor: colours.surface,
    },
    focused: { borderColor: colours.primary },
    readOnly: { borderColor: colours.divider, backgroundColor: colours.divider },
    invalid: { borderColor: colours.error },
  }),
);

import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldFrame, useFieldStyles, type FieldProps } from './FieldFrame';

export interface TextFieldProps extends FieldProps, AppTextInputProps {
  /** Masks a password or PIN, and adds a button that reveals it. */
  isSecret?: boolean;
  /** A unit after the text, such as a currency symbol. */
  suffix?: string;
  trailing?: ReactNode;
}

export function TextField({
  label,
  labelDetail,
  hint,
  errorMessage,
  isSecret,
  suffix,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FieldFrame label={label} labelDetail={labelDetail} hint={hint} errorMessage={errorMessage}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          inputProps.readOnly && fieldStyles.readOnly,
          !!errorMessage && fieldStyles.invalid,
        ]}
      >
        <AppTextInput
          aria-label={label}
          {...(isSecret && {
            secureTextEntry: !isRevealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {suffix ? (
          <AppText variant="amount" colour="textSecondary" style={styles.suffix}>
            {suffix}
          </AppText>
        ) : null}
        {isSecret && (
          <IconButton
            isPlain
            icon={isRevealed ? 'eye-off' : 'eye'}
            colour="textSecondary"
            label={t(isRevealed ? 'hideInput' : 'showInput')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ suffix: { paddingRight: 10 } });

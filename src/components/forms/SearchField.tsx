import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStyleHook } from '../../hooks/useTheme';
import { IconButton } from '../common/IconButton';
import { Icon } from '../icons/Icon';
import { AppTextInput } from './AppTextInput';
import { useFieldStyles } from './FieldFrame';

interface Props {
  placeholder: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ placeholder, value, onChange, autoFocus }: Props): ReactElement {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  return (
    <View style={[fieldStyles.box, styles.box]}>
      <Icon name="search" colour="textSecondary" />
      <AppTextInput
        role="searchbox"
        aria-label={t('search')}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {value !== '' && (
        <IconButton
          isPlain
          icon="x"
          colour="textSecondary"
          label={t('clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(colours =>
  StyleSheet.create({ box: { minHeight: 48, gap: 10, borderColor: colours.divider } }),
);

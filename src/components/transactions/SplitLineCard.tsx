import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { getCurrencySymbol } from '../../domain/formatting';
import { useFormatters } from '../../hooks/useFormatters';
import type { SplitFormControl } from '../../hooks/useSplitForm';
import type { CurrencyCode } from '../../types/primitives';
import { CategoryPickerSheet } from '../categories/CategoryPickerSheet';
import { useCategoryAppearance } from '../categories/useCategoryAppearance';
import { AppText } from '../common/AppText';
import { Card, Divider } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { AppTextInput } from '../forms/AppTextInput';
import { bindField } from '../forms/bindField';
import { useFieldStyles } from '../forms/FieldFrame';

interface Props {
  form: SplitFormControl;
  index: number;
  currency: CurrencyCode;
  errorMessage?: string;
  onRemove: () => void;
}

export function SplitLineCard({
  form,
  index,
  currency,
  errorMessage,
  onRemove,
}: Props): ReactElement {
  const { t } = useTranslation(['transactions', 'categories']);
  const fieldStyles = useFieldStyles();
  const getAppearance = useCategoryAppearance();
  const { formatAmountInput } = useFormatters();
  const [isPicking, setIsPicking] = useState(false);
  const category = bindField(form, `lines.${index}.categoryId`);
  const amount = bindField(form, `lines.${index}.amountMinor`);
  const note = bindField(form, `lines.${index}.note`);
  const number = index + 1;
  return (
    <Card style={styles.card}>
      <View style={[styles.row, styles.mainRow]}>
        <View style={styles.category}>
          <ListRow
            {...getAppearance(category.value)}
            {...(category.value === null && {
              title: t('categories:choose'),
              titleColour: 'primary',
            })}
            isSingleLine
            trailing={null}
            onPress={() => setIsPicking(true)}
          />
        </View>
        <View
          style={[
            fieldStyles.box,
            styles.amountBox,
            errorMessage !== undefined && fieldStyles.invalid,
          ]}
        >
          <AppTextInput
            aria-label={t('split.amount', { number })}
            value={amount.value}
            onChangeText={amount.onChange}
            placeholder={formatAmountInput({ amountMinor: 0, currency })}
            keyboardType="decimal-pad"
            returnKeyType="done"
            selectTextOnFocus
            isMonospaced
            style={styles.amountInput}
          />
          <AppText variant="amount">{getCurrencySymbol(currency)}</AppText>
        </View>
      </View>
      {errorMessage !== undefined && (
        <AppText role="alert" variant="caption" colour="error" style={styles.error}>
          {errorMessage}
        </AppText>
      )}
      <View style={styles.mainRow}>
        <Divider />
      </View>
      <View style={styles.row}>
        <AppTextInput
          aria-label={t('split.note', { number })}
          value={note.value}
          onChangeText={note.onChange}
          placeholder={t('detail.addNote')}
          returnKeyType="done"
        />
        <IconButton
          isPlain
          icon="trash-2"
          colour="textSecondary"
          label={t('split.remove', { number })}
          onPress={onRemove}
        />
      </View>
      <CategoryPickerSheet
        {...category}
        isVisible={isPicking}
        onClose={() => setIsPicking(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 2, paddingLeft: 14, gap: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  mainRow: { paddingRight: 12 },
  category: { flex: 1 },
  amountBox: { width: 112, minHeight: MIN_TOUCH_SIZE, paddingLeft: 6, paddingRight: 12 },
  amountInput: { paddingVertical: 0, paddingRight: 4, textAlign: 'right' },
  error: { paddingBottom: 8 },
});

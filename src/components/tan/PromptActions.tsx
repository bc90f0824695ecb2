import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../common/Button';

interface Props {
  submitLabel: string;
  onSubmit: () => void;
  onCancel: () => void;
}

/** One row, so that the keyboard leaves more of the prompt visible. */
export function PromptActions({ submitLabel, onSubmit, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.button}>
        <Button variant="outline" label={t('cancel')} onPress={onCancel} />
      </View>
      <View style={styles.button}>
        <Button label={submitLabel} onPress={onSubmit} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: 4, flexDirection: 'row', flexWrap: 'wrap-reverse', gap: 8 },
  button: { flexGrow: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props {
  title: string;
  previousLabel: string;
  nextLabel: string;
  isNextDisabled?: boolean;
  onStep: (stepCount: -1 | 1) => void;
}

/** A title between a previous and a next arrow. */
export function Stepper({
  title,
  previousLabel,
  nextLabel,
  isNextDisabled,
  onStep,
}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton isPlain icon="chevron-left" label={previousLabel} onPress={() => onStep(-1)} />
      <AppText role="heading" aria-live="polite" variant="heading" isCentred style={styles.title}>
        {title}
      </AppText>
      <IconButton
        isPlain
        icon="chevron-right"
        label={nextLabel}
        isDisabled={isNextDisabled}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});

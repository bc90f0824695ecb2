import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shiftPeriod, type Period } from '../../domain/periods';
import { useToday } from '../../hooks/useClock';
import { usePeriodLabel } from '../../hooks/usePeriodLabel';
import { Stepper } from './Stepper';

interface Props {
  period: Period;
  onChange: (period: Period) => void;
}

/** Steps through the periods up to the current one. */
export function PeriodStepper({ period, onChange }: Props): ReactElement {
  const { t } = useTranslation('analysis');
  const getPeriodLabel = usePeriodLabel();
  const today = useToday();
  return (
    <View style={styles.container}>
      <Stepper
        title={getPeriodLabel(period)}
        previousLabel={t('previousPeriod')}
        nextLabel={t('nextPeriod')}
        isNextDisabled={period.endDate >= today}
        onStep={stepCount => onChange(shiftPeriod(period, stepCount))}
      />
    </View>
  );
}

// The arrows' touch targets reach into the gaps above and below.
const styles = StyleSheet.create({ container: { marginVertical: -10 } });

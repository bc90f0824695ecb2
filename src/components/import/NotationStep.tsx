import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CsvMapping } from '../../formats/csv/csvMapping';
import { parseDateCell } from '../../formats/csv/dateCells';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import type { MappingStepProps } from './ColumnMappingStep';

interface Choice {
  label: string;
  answer: Partial<CsvMapping>;
}

/** Asks what a date or an amount means when nothing in the file shows it. */
export function NotationStep({
  request: { question, example, proposal },
  onAnswer,
}: MappingStepProps): ReactElement {
  const { t } = useTranslation('files');
  const { formatDate } = useFormatters();
  const submit = useAction((answer: Choice['answer']) => onAnswer({ ...proposal, ...answer }));
  const value = example?.value ?? '';
  const isAboutDates = question === 'dateOrder';

  const choices: Choice[] = isAboutDates
    ? (['dayFirst', 'monthFirst'] as const).flatMap(dateOrder => {
        const date = parseDateCell(value, dateOrder);
        return date ? { label: formatDate(date), answer: { dateOrder } } : [];
      })
    : ([',', '.'] as const).map(decimalSeparator => ({
        label: t(value.includes(decimalSeparator) ? 'notation.decimals' : 'notation.thousands'),
        answer: { decimalSeparator },
      }));

  return (
    <Screen title={t('history.title')} kind="form">
      <EmptyState
        picture={isAboutDates ? 'calendar' : 'coins'}
        title={t('notation.title', { value })}
        message={t(isAboutDates ? 'notation.dateMessage' : 'notation.amountMessage', {
          lineNumber: example?.lineNumber,
        })}
      >
        {choices.map(({ label, answer }) => (
          <Button
            key={label}
            variant="outline"
            label={label}
            isDisabled={submit.isRunning}
            onPress={() => submit.run(answer)}
          />
        ))}
      </EmptyState>
    </Screen>
  );
}

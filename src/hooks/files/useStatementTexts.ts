import { useTranslation } from 'react-i18next';
import { getLocalDate } from '../../domain/dates';
import type { PdfStatement } from '../../types/pdfStatement';
import { useFormatters } from '../useFormatters';

/** Returns a function that names a statement by whatever its bank has said about it. */
export function useStatementTexts(): (statement: PdfStatement) => {
  title: string;
  subtitle: string;
} {
  const { t } = useTranslation('files');
  const { formatDate, formatDateRange } = useFormatters();
  return ({ number, year, period, fetchedAt }) => ({
    title:
      number === null ? t('statements.unnumbered') : t('statements.numbered', { number, year }),
    subtitle: period
      ? formatDateRange(period)
      : t('statements.fetchedOn', { date: formatDate(getLocalDate(fetchedAt)) }),
  });
}

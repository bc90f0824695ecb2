import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IMMEDIATE_EXECUTION_DATE } from '../../formats/pain/painVersions';
import type { SepaPlan } from '../../hooks/files/useSepaPlan';
import { useToday } from '../../hooks/useClock';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { isEffective } from '../../services/import/sepaParts';
import { Banner } from '../common/Banner';

/** Says why a file cannot be sent, what of it was sent already, and whether a date has to move. */
export function SepaNotices({ parts, refusal }: SepaPlan): ReactElement {
  const { t } = useTranslation('files');
  const { formatDate, formatDateTime } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const today = useToday();
  const submitted = parts.filter(part => isEffective(part.order));
  const [initialCount] = useState(submitted.length);
  const isSentNow =
    submitted.length > initialCount && parts.every(part => part.order?.status === 'sent');
  const movedPart = parts.find(
    ({ order, requestedDate, content }) =>
      !isEffective(order) &&
      requestedDate !== IMMEDIATE_EXECUTION_DATE &&
      requestedDate !== (content.executeOn ?? today),
  );

  return (
    <>
      {refusal && (
        <Banner tone="error" title={t('sepa.cannotSend')} message={getErrorMessage(refusal)} />
      )}
      {isSentNow && <Banner tone="success" title={t('sepa.allSent')} />}
      {initialCount > 0 && submitted.length > 0 && !isSentNow && (
        <Banner
          tone="warning"
          title={t('sepa.submittedTitle')}
          message={t(
            submitted.length === parts.length ? 'sepa.submittedAll' : 'sepa.submittedSome',
            {
              time: formatDateTime(submitted[0].order?.submittedAt ?? 0),
            },
          )}
        />
      )}
      {movedPart && (
        <Banner
          tone="info"
          icon="calendar-clock"
          title={t('sepa.dateMovedTitle')}
          message={t('sepa.dateMoved', { date: formatDate(movedPart.requestedDate) })}
        />
      )}
    </>
  );
}

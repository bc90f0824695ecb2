import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getBookingTitle } from '../../domain/transactions/booking';
import { useFormatters } from '../../hooks/useFormatters';
import type { ImportPlan } from '../../services/transactions/importTransactions';
import { AmountText } from '../common/AmountText';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/Card';
import { Chip, ChipRow } from '../common/Chip';
import { ListRow } from '../common/ListRow';

const LIST_NAMES = ['newBookings', 'knownBookings', 'pendingBookings'] as const;
const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 50;

/** The new, the already stored and the pending entries of a file, newest first. */
export function BookingPreview({ plan }: { plan: ImportPlan }): ReactElement {
  const { t } = useTranslation(['files', 'payments', 'transactions']);
  const { formatDate } = useFormatters();
  const listNames = LIST_NAMES.filter(name => name === 'newBookings' || plan[name].length > 0);
  const [listName, setListName] = useState<keyof ImportPlan>(
    plan.newBookings.length > 0 ? 'newBookings' : 'knownBookings',
  );
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const bookings = useMemo(
    () => plan[listName].slice(-rowCount).reverse(),
    [listName, plan, rowCount],
  );
  const hiddenCount = plan[listName].length - bookings.length;

  return (
    <>
      <ChipRow>
        {listNames.map(name => (
          <Chip
            key={name}
            label={t(`history.lists.${name}`, { rowCount: plan[name].length })}
            isSelected={name === listName}
            onPress={() => setListName(name)}
          />
        ))}
      </ChipRow>
      {(listName !== 'newBookings' || bookings.length === 0) && (
        <AppText variant="caption" colour="textSecondary">
          {t(`history.hints.${listName}`)}
        </AppText>
      )}
      {bookings.length > 0 && (
        <ListCard>
          {bookings.map((booking, index) => (
            <ListRow
              key={index}
              isSingleLine
              title={getBookingTitle(booking) || t('transactions:untitled')}
              subtitle={[
                formatDate(booking.bookingDate),
                booking.counterpartyName && booking.purpose,
              ]
                .filter(Boolean)
                .join(' · ')}
              trailing={<AmountText isSigned money={booking} />}
            />
          ))}
          {hiddenCount > 0 && (
            <ListRow
              title={t('payments:showMore', { hiddenCount })}
              titleColour="primary"
              onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
            />
          )}
        </ListCard>
      )}
    </>
  );
}

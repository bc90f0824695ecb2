import type { Contract, ContractRecord } from '../../types/contract';
import type { CurrencyCode, IsoDate, Money } from '../../types/primitives';
import { countDaysBetween } from '../dates';
import { roundAmount } from '../money';
import { getPartyKey } from './detectContracts';
import { getDayOfMonth, getScheduledDate } from './schedule';

/** A payment may be this late before it counts as overdue. */
const GRACE_DAYS = 5;
/** An unconfirmed contract that is later than one skipped month has ended. */
const ENDED_AFTER_DAYS = 40;

export function isOverdue(contract: Contract, today: IsoDate): boolean {
  return countDaysBetween(contract.nextDate, today) > GRACE_DAYS;
}

/** Returns by how much the latest payment of an expense exceeds a previously steady price, or 0. */
export function getPriceRise({ payments }: Contract): number {
  const [latest, previous, earlier = previous] = payments.map(payment => payment.amountMinor);
  return latest < 0 && latest < previous && previous === earlier ? previous - latest : 0;
}

/** Returns the average amount for `monthCount` months. */
export function getAverageAmount(
  { amountMinor, currency, intervalMonths }: Contract,
  monthCount: number,
): Money {
  return { amountMinor: roundAmount((amountMinor * monthCount) / intervalMonths), currency };
}

/** Returns the due dates from the next one up to `endDate`. A missed payment is due `today`, once. */
export function listDueDates(contract: Contract, today: IsoDate, endDate: IsoDate): IsoDate[] {
  const dates = contract.nextDate < today ? [today] : [];
  for (let date = contract.nextDate; date <= endDate; date = getScheduledDate(date, contract, 1)) {
    if (date >= today) {
      dates.push(date);
    }
  }
  return dates;
}

export function buildContractRecord(
  contract: Contract,
  status: ContractRecord['status'],
): ContractRecord {
  const { id, accountId, name, amountMinor, intervalMonths, nextDate, categoryId, payments } =
    contract;
  return {
    id,
    status,
    accountId,
    name,
    amountMinor,
    intervalMonths,
    nextDate,
    categoryId,
    lastPayment: payments.at(0) ?? null,
  };
}

function isRecordOf(record: ContractRecord, contract: Contract): boolean {
  const { lastPayment } = record;
  if (!lastPayment) {
    // A contract that the user added must not count twice once its payments are detected.
    return (
      record.accountId === contract.accountId &&
      record.intervalMonths === contract.intervalMonths &&
      contract.payments.some(
        payment =>
          payment.amountMinor === record.amountMinor && payment.bookingDate >= record.nextDate,
      )
    );
  }
  return (
    getPartyKey(lastPayment) === getPartyKey(contract.payments[0]) &&
    contract.payments.some(payment => payment.amountMinor === lastPayment.amountMinor)
  );
}

/** A corrected amount or date holds until the next payment; the other corrections last. */
function applyRecord(contract: Contract, record: ContractRecord): Contract {
  const { lastPayment, amountMinor, nextDate, ...lastingTerms } = record;
  const merged = { ...contract, ...lastingTerms };
  const [latest] = contract.payments;
  if (latest.bookingDate !== lastPayment?.bookingDate) {
    return { ...merged, nextDate: getScheduledDate(latest.bookingDate, merged, 1) };
  }
  return {
    ...merged,
    amountMinor,
    nextDate,
    dueDay: nextDate === contract.nextDate ? contract.dueDay : getDayOfMonth(nextDate),
  };
}

/** Without payments to follow, each past due date is taken as paid. */
function buildUndetectedContract(
  record: ContractRecord,
  currency: CurrencyCode,
  today: IsoDate,
): Contract {
  const contract = {
    ...record,
    currency,
    dueDay: getDayOfMonth(record.nextDate),
    shiftsBackward: false,
    isTransfer: false,
    payments: [],
  };
  while (contract.nextDate < today) {
    contract.nextDate = getScheduledDate(contract.nextDate, contract, 1);
  }
  return contract;
}

/** Applies the user's `records` to the `detected` contracts. The next payment comes first. */
export function mergeContracts(
  detected: readonly Contract[],
  records: readonly (ContractRecord & { currency: CurrencyCode })[],
  today: IsoDate,
): Contract[] {
  const undecided = new Set(detected);
  const decided = records.map(record => {
    const contract = [...undecided].find(candidate => isRecordOf(record, candidate));
    if (!contract) {
      return buildUndetectedContract(record, record.currency, today);
    }
    undecided.delete(contract);
    return applyRecord(contract, record);
  });
  const running = [...undecided].filter(
    contract => countDaysBetween(contract.nextDate, today) <= ENDED_AFTER_DAYS,
  );
  return [...decided, ...running].sort((left, right) =>
    countDaysBetween(right.nextDate, left.nextDate),
  );
}

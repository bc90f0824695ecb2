import { rollForwardToBankDay } from '../../../src/domain/bankCalendar';
import { addDays } from '../../../src/domain/dates';
import { getNextExecutionDate } from '../../../src/domain/payments/schedules';
import type { DocumentOrder } from '../../../src/types/paymentDocument';
import type { PlannedPayment } from '../../../src/types/plannedPayment';
import type { IsoDate } from '../../../src/types/primitives';
import { FAKE_ACCOUNTS, type FakeAccount } from './accounts';
import { deriveIban } from './identifiers';
import type { Ledger } from './ledger';
import type { DatedEntry } from './series';

/** A standing order or a scheduled transfer. */
export interface HeldOrder {
  account: FakeAccount;
  payment: PlannedPayment;
  /** Executions from this day on are not booked yet. `null` if a generated series books them. */
  openFromDate: IsoDate | null;
}

function defineRent(
  account: FakeAccount,
  name: string,
  terms: { amountMinor: number; purpose: string; day: number },
): HeldOrder {
  const { amountMinor, purpose, day } = terms;
  return {
    account,
    openFromDate: null,
    payment: {
      kind: 'standing',
      accountId: account.number,
      bankReference: `DA-${account.number}`,
      transfer: {
        counterparty: { name, iban: deriveIban(name) },
        amountMinor,
        currency: 'EUR',
        purpose,
      },
      schedule: {
        firstDate: `2024-01-0${day}`,
        unit: 'month',
        interval: 1,
        executionDay: day,
        lastDate: null,
      },
      isChangeable: true,
      isDeletable: true,
    },
  };
}

/** Returns the standing orders behind the generated rent payments. */
export function createSampleOrders(): HeldOrder[] {
  return [
    defineRent(FAKE_ACCOUNTS.current, 'Hausverwaltung Krüger', {
      amountMinor: 1_260_00,
      purpose: 'Miete Lindenstrasse 12',
      day: 1,
    }),
    defineRent(FAKE_ACCOUNTS.club, 'Gemeinde Lindental', {
      amountMinor: 420_00,
      purpose: 'Hallenmiete',
      day: 3,
    }),
  ];
}

/** Credits the payee of `transfer` if it is one of the fake accounts. */
export function creditPayee(ledger: Ledger, payer: FakeAccount, transfer: DocumentOrder): void {
  const { counterparty, amountMinor, purpose, endToEndId } = transfer;
  const payee = Object.values(FAKE_ACCOUNTS).find(account => account.iban === counterparty.iban);
  if (payee) {
    ledger.addBooking(payee, {
      amountMinor,
      purpose,
      endToEndId,
      counterpartyName: payer.holderName,
      counterpartyIban: payer.iban ?? undefined,
      bookingText: 'GUTSCHRIFT',
    });
  }
}

export function bookTransfer(
  ledger: Ledger,
  account: FakeAccount,
  transfer: DocumentOrder,
  values: Partial<DatedEntry>,
): void {
  ledger.addBooking(account, {
    amountMinor: -transfer.amountMinor,
    purpose: transfer.creditorReference ?? transfer.purpose,
    endToEndId: transfer.endToEndId,
    counterpartyName: transfer.counterparty.name,
    counterpartyIban: transfer.counterparty.iban,
    ...values,
  });
  creditPayee(ledger, account, transfer);
}

/** Books the executions that are due, and returns the orders that have further ones. */
export function executeDueOrders(ledger: Ledger, heldOrders: HeldOrder[]): HeldOrder[] {
  return heldOrders.flatMap(heldOrder => {
    const { account, payment, openFromDate } = heldOrder;
    if (openFromDate === null) {
      return heldOrder;
    }
    const bookingText = payment.kind === 'standing' ? 'DAUERAUFTRAG' : 'TERMINÜBERWEISUNG';
    let dueDate = getNextExecutionDate(payment, openFromDate);
    while (dueDate !== null && rollForwardToBankDay(dueDate) <= ledger.getToday()) {
      bookTransfer(ledger, account, payment.transfer, {
        bookingText,
        bookingDate: rollForwardToBankDay(dueDate),
      });
      dueDate = getNextExecutionDate(payment, addDays(dueDate, 1));
    }
    return dueDate === null ? [] : { ...heldOrder, openFromDate: dueDate };
  });
}

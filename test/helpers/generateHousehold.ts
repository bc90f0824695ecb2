import { createRandom } from '../../dev/fake-bank/data/random';
import { isBankDay } from '../../src/domain/bankCalendar';
import { addDays, addMonths } from '../../src/domain/dates';

/** Name, method, possible intervals in months, amount in euros, variation of each payment. */
const CONTRACT_TEMPLATES = [
  ['Arbeitgeber', 'transfer', [1], 3200, 0.04],
  ['Familienkasse', 'transfer', [1], 255, 0],
  ['Hausverwaltung', 'transfer', [1], -980, 0],
  ['Taschengeld', 'transfer', [1], -30, 0],
  ['Stadtwerke', 'debit', [1, 2], -90, 0],
  ['Mobilfunk', 'debit', [1], -35, 0.12],
  ['Fitnessstudio', 'debit', [1], -30, 0],
  ['Rundfunk', 'debit', [3], -55, 0],
  ['Grundsteuer', 'transfer', [3], -120, 0],
  ['Haftpflicht', 'debit', [6, 12], -70, 0],
  ['Kfz-Versicherung', 'debit', [3, 12], -480, 0.08],
  ['Sportverein', 'debit', [6, 12], -96, 0],
  ['Streaming', 'card', [1], -13, 0],
  ['Cloudspeicher', 'card', [1], -10, 0.02],
  // These two share their counterparty and mandate with purchases.
  ['Marktplatz', 'card', [1], -9, 0],
  ['Zahlungsdienst', 'debit', [1], -11, 0],
];

/** Name, method, mean days between purchases, amount in euros, variation of each purchase. */
const SHOPPING_TEMPLATES = [
  ['Supermarkt', 'card', 3, -45, 0.8],
  ['Discounter', 'debit', 7, -60, 0.4],
  ['Kaffeebar', 'card', 3, -4, 0],
  ['Kantine', 'card', 2, -6, 0],
  ['Tankstelle', 'card', 16, -65, 0.2],
  ['Geldautomat', 'card', 25, -100, 0],
  ['Friseur', 'card', 45, -32, 0],
  ['Restaurant', 'card', 30, -55, 0.4],
  ['Baumarkt', 'card', 90, -70, 0.8],
  ['Marktplatz', 'card', 9, -35, 0.8],
  ['Zahlungsdienst', 'debit', 12, -40, 0.8],
  ['Versandhaus', 'debit', 120, -80, 0.7],
  ['Zahnarzt', 'transfer', 200, -140, 0.6],
  ['Freundin', 'transfer', 60, 40, 0.7],
];

function buildPayment(name, method, bookingDate, amountMinor, contractName = null) {
  return {
    contractName,
    accountId: 'current',
    bookingDate,
    amountMinor: Math.round(amountMinor),
    currency: 'EUR',
    counterpartyName: name,
    counterpartyIban: method === 'card' ? null : `IBAN ${name}`,
    creditorId: method === 'debit' ? `CREDITOR ${name}` : null,
    mandateId: method === 'debit' ? `MANDATE ${name}` : null,
    purpose: '',
    isTransfer: false,
  };
}

function shiftToBankDay(date, dayCount) {
  return isBankDay(date) ? date : shiftToBankDay(addDays(date, dayCount), dayCount);
}

/** With shifts to bank days, late card bookings, skipped months, price rises and extra payments. */
function generateContract(
  getFraction,
  [name, method, intervals, euros, variation],
  { startDate, today },
) {
  const varyAmount = (amount, share) => amount * (1 + share * (2 * getFraction() - 1));
  const intervalMonths = intervals[Math.floor(getFraction() * intervals.length)];
  const firstDate = addDays(startDate, Math.floor(getFraction() * 30 * intervalMonths));
  const payments = [];
  let priceMinor = varyAmount(euros * 100, 0.3);
  for (let index = 0; addMonths(firstDate, index * intervalMonths) <= today; index++) {
    const dueDate = addDays(
      addMonths(firstDate, index * intervalMonths),
      method === 'card' ? Math.floor(getFraction() * 2) : 0,
    );
    const date = shiftToBankDay(dueDate, euros > 0 ? -1 : 1);
    priceMinor *= getFraction() < 0.05 * intervalMonths ? 1 + 0.2 * getFraction() : 1;
    if (intervalMonths > 1 || getFraction() > 0.03) {
      payments.push(buildPayment(name, method, date, varyAmount(priceMinor, variation), name));
    }
    if (intervalMonths === 1 && method !== 'card' && getFraction() < 0.04) {
      payments.push(buildPayment(name, method, addDays(date, 12), varyAmount(priceMinor, 0.9)));
    }
  }
  return payments;
}

function generateShopping(
  getFraction,
  [name, method, meanDays, euros, variation],
  { startDate, today },
) {
  const getGap = () => Math.ceil(meanDays * (0.3 + 1.4 * getFraction()));
  const payments = [];
  for (let date = addDays(startDate, getGap()); date <= today; date = addDays(date, getGap())) {
    payments.push(
      buildPayment(
        name,
        method,
        shiftToBankDay(date, 1),
        euros * 100 * (1 + variation * (2 * getFraction() - 1)),
      ),
    );
  }
  return payments;
}

/**
 * Returns 3 to 26 months of a synthetic household, newest first. The payments of a contract carry
 * its `contractName`; `contractNames` lists the contracts that were paid at least twice.
 */
export function generateHousehold(seed) {
  const { getInteger } = createRandom(`household ${seed}`);
  const getFraction = () => getInteger(0, 999_999) / 1_000_000;
  const today = addDays('2027-01-01', Math.floor(getFraction() * 365));
  const period = { today, startDate: addMonths(today, -3 - Math.floor(getFraction() * 24)) };
  const payments = [
    ...CONTRACT_TEMPLATES.filter(() => getFraction() < 0.8).flatMap(template =>
      generateContract(getFraction, template, period),
    ),
    ...SHOPPING_TEMPLATES.flatMap(template => generateShopping(getFraction, template, period)),
  ]
    .filter(payment => payment.bookingDate <= today)
    .sort((left, right) => right.bookingDate.localeCompare(left.bookingDate))
    .map((payment, id) => ({ ...payment, id }));
  const contractNames = CONTRACT_TEMPLATES.map(([name]) => name).filter(
    name => payments.filter(payment => payment.contractName === name).length >= 2,
  );
  return { today, payments, contractNames };
}

import { sumAmounts } from '../../../src/domain/money';
import { FAKE_ACCOUNTS } from './accounts';
import {
  defineCredit,
  defineDebit,
  defineOwnTransfer,
  definePayment,
  definePurchases,
  QUARTER_START_MONTHS,
  type Period,
  type Series,
} from './series';

const { buildingSavings, creditCard, current, dollar, fixedTerm, household, loan, savings } =
  FAKE_ACCOUNTS;

/** Returns an amount that is `baseMinor` at the start of 2026 and rises each year in `riseMonth`. */
function defineYearlyRise(baseMinor: number, riseMinor: number, riseMonth: number) {
  return ({ year, month }: Period): number =>
    baseMinor + riseMinor * (year - 2026 + (month >= riseMonth ? 1 : 0));
}

const CARD_SERIES = [
  definePurchases(creditCard, {
    merchants: ['Amazon.de', 'Zalando', 'IKEA', 'Thalia', 'MediaMarkt', 'DB Fernverkehr'],
    monthlyCount: [3, 5],
    amountMinor: [12_00, 95_00],
  }),
  definePurchases(creditCard, {
    merchants: ['Trattoria Da Lucia', 'Restaurant Elbblick', 'Lieferando', 'CinemaxX'],
    monthlyCount: [2, 4],
    amountMinor: [18_00, 68_00],
  }),
  definePurchases(creditCard, {
    merchants: ['Booking.com', 'Lufthansa'],
    months: [5, 8],
    monthlyCount: [1, 2],
    amountMinor: [280_00, 640_00],
  }),
];

function getCardBillAmount({ seed, year, month }: Period): number {
  const billedPeriod =
    month === 1 ? { seed, year: year - 1, month: 12 } : { seed, year, month: month - 1 };
  return -sumAmounts(CARD_SERIES.flatMap(series => series(billedPeriod)).map(({ entry }) => entry));
}

const INCOME_SERIES = [
  defineCredit(current, 'Hansewerk Technik GmbH', {
    day: 27,
    amountMinor: defineYearlyRise(3_980_45, 95_00, 4),
    purpose: 'Gehalt {month}',
    bookingText: 'LOHN/GEHALT',
  }),
  defineCredit(current, 'Finanzamt Hamburg-Nord', {
    day: 18,
    months: [6],
    amountMinor: [480_00, 920_00],
    purpose: 'Erstattung Einkommensteuer',
  }),
  defineCredit(household, 'Familienkasse Nord', {
    day: 7,
    amountMinor: 259_00,
    purpose: 'Kindergeld {month}',
  }),
  defineCredit(savings, 'Musterbank', {
    day: 1,
    months: QUARTER_START_MONTHS,
    amountMinor: [48_00, 66_00],
    purpose: 'Zinsen',
  }),
  defineCredit(fixedTerm, 'Nordbank', {
    day: 15,
    months: [10],
    amountMinor: 275_00,
    purpose: 'Zinsen Festgeld',
  }),
  defineCredit(dollar, 'Lakeside Publishing Inc.', {
    day: 20,
    months: QUARTER_START_MONTHS,
    amountMinor: [210_00, 390_00],
    purpose: 'Royalties {month}',
  }),
];

const CONTRACT_SERIES = [
  definePayment(current, 'Hausverwaltung Krüger', {
    day: 1,
    amountMinor: 1_260_00,
    purpose: 'Miete {month} Lindenstraße 12',
    bookingText: 'DAUERAUFTRAG',
  }),
  defineDebit(current, 'Stadtwerke Musterstadt', {
    day: 3,
    amountMinor: defineYearlyRise(112_00, 6_00, 3),
    purpose: 'Abschlag Strom und Gas {month}',
  }),
  defineDebit(current, 'Telekom Deutschland GmbH', {
    day: 12,
    amountMinor: 44_95,
    purpose: 'Festnetz und Internet {month}',
  }),
  defineDebit(current, 'Vodafone GmbH', {
    day: 19,
    amountMinor: 24_99,
    purpose: 'Mobilfunk {month}',
  }),
  defineDebit(current, 'Netflix International B.V.', {
    day: 14,
    amountMinor: defineYearlyRise(13_99, 2_00, 12),
    purpose: 'Netflix Monatsabo',
  }),
  defineDebit(current, 'Spotify AB', { day: 22, amountMinor: 12_99, purpose: 'Spotify Premium' }),
  defineDebit(current, 'FitWerk Fitnessstudio', {
    day: 2,
    amountMinor: 29_90,
    purpose: 'Mitgliedsbeitrag {month}',
  }),
  defineDebit(current, 'DB Vertrieb GmbH', {
    day: 1,
    amountMinor: 63_00,
    purpose: 'Deutschlandticket {month}',
  }),
  defineDebit(current, 'Rundfunk ARD, ZDF, DRadio', {
    day: 15,
    months: [2, 5, 8, 11],
    amountMinor: 55_08,
    purpose: 'Rundfunkbeitrag',
  }),
  defineDebit(current, 'HUK-COBURG', {
    day: 2,
    months: [1],
    amountMinor: 486_20,
    purpose: 'Kfz-Versicherung Jahresbeitrag',
  }),
  defineDebit(current, 'Allianz Versicherungs-AG', {
    day: 1,
    months: [3],
    amountMinor: 78_40,
    purpose: 'Privathaftpflicht Jahresbeitrag',
  }),
  defineDebit(household, 'Kita Sonnenblume e.V.', {
    day: 5,
    amountMinor: 185_00,
    purpose: 'Elternbeitrag {month}',
  }),
  defineDebit(household, 'Nordbank Wertpapierservice', {
    day: 15,
    amountMinor: 150_00,
    purpose: 'ETF-Sparplan MSCI World',
  }),
  definePayment(loan, 'Musterbank', {
    day: 28,
    amountMinor: 31_50,
    purpose: 'Sollzinsen {month}',
    bookingText: 'ABSCHLUSS',
  }),
];

const EVERYDAY_SERIES = [
  definePurchases(current, {
    merchants: ['SUPERMARKT AM MARKT', 'REWE'],
    monthlyCount: [4, 6],
    amountMinor: [8_00, 42_00],
  }),
  definePurchases(current, {
    merchants: ['Bäckerei Köhler', 'Café Morgenrot'],
    monthlyCount: [4, 7],
    amountMinor: [2_80, 11_50],
  }),
  definePurchases(current, {
    merchants: ['Aral Tankstelle', 'Shell'],
    monthlyCount: [1, 2],
    amountMinor: [48_00, 79_00],
  }),
  definePayment(current, 'Geldautomat Musterbank', {
    day: 10,
    amountMinor: 100_00,
    purpose: 'Bargeldauszahlung',
    bookingText: 'BARGELDAUSZAHLUNG',
  }),
  definePurchases(household, {
    merchants: ['EDEKA', 'REWE', 'ALDI Nord', 'Lidl', 'Alnatura'],
    monthlyCount: [8, 10],
    amountMinor: [14_00, 82_00],
  }),
  definePurchases(household, {
    merchants: ['dm-drogerie markt', 'Rossmann', 'Löwen-Apotheke'],
    monthlyCount: [2, 4],
    amountMinor: [6_00, 38_00],
  }),
];

const OWN_TRANSFER_SERIES = [
  defineOwnTransfer(current, household, { day: 1, amountMinor: 600_00, purpose: 'Haushaltsgeld' }),
  defineOwnTransfer(current, savings, { day: 28, amountMinor: 500_00, purpose: 'Sparrate' }),
  defineOwnTransfer(current, buildingSavings, {
    day: 28,
    amountMinor: 150_00,
    purpose: 'Bausparbeitrag',
  }),
  defineOwnTransfer(current, loan, { day: 15, amountMinor: 245_00, purpose: 'Rate Autokredit' }),
  defineOwnTransfer(current, creditCard, {
    day: 6,
    amountMinor: getCardBillAmount,
    purpose: 'Kreditkartenabrechnung Visa 4821',
  }),
];

export const HOUSEHOLD_SERIES: Series[] = [
  ...INCOME_SERIES,
  ...CONTRACT_SERIES,
  ...EVERYDAY_SERIES,
  ...CARD_SERIES,
  ...OWN_TRANSFER_SERIES,
];

import { FAKE_ACCOUNTS } from './accounts';
import {
  defineCredit,
  defineDebit,
  defineOwnTransfer,
  definePayment,
  definePurchases,
  QUARTER_START_MONTHS,
  type Series,
} from './series';

const { club, clubReserve } = FAKE_ACCOUNTS;

const MEMBERS_WITHOUT_MANDATE = ['Jürgen Schäfer', 'Aylin Demir', 'Sabine Groß', 'Piotr Nowak'];

export const CLUB_SERIES: Series[] = [
  ...MEMBERS_WITHOUT_MANDATE.map((name, index) =>
    defineCredit(club, name, {
      day: 1 + 3 * index,
      amountMinor: 15_00,
      purpose: 'Mitgliedsbeitrag {month}',
    }),
  ),
  defineCredit(club, 'Mitglieder SV Lindental', {
    day: 5,
    months: QUARTER_START_MONTHS,
    amountMinor: 3_780_00,
    purpose: 'Mitgliedsbeiträge ab {month}, 84 Lastschriften',
    bookingText: 'SAMMEL-LS-EINZUG',
  }),
  defineCredit(club, 'Gemeinde Lindental', {
    day: 20,
    months: [3],
    amountMinor: 1_500_00,
    purpose: 'Zuschuss Jugendarbeit',
  }),
  defineCredit(club, 'Autohaus Brandt GmbH', {
    day: 10,
    months: [6, 12],
    amountMinor: 500_00,
    purpose: 'Spende',
  }),
  definePayment(club, 'Gemeinde Lindental', {
    day: 3,
    amountMinor: 420_00,
    purpose: 'Hallenmiete {month}',
    bookingText: 'DAUERAUFTRAG',
  }),
  ...['Katrin Vogel', 'Mehmet Aydin'].map(name =>
    definePayment(club, name, {
      day: 25,
      amountMinor: 250_00,
      purpose: 'Übungsleiterpauschale {month}',
    }),
  ),
  defineDebit(club, 'Landessportbund e.V.', {
    day: 15,
    months: [2],
    amountMinor: 684_00,
    purpose: 'Verbandsbeitrag und Sportversicherung',
  }),
  definePayment(club, 'Bürgerbank Lindental', {
    day: 28,
    amountMinor: 6_90,
    purpose: 'Kontoführung {month}',
    bookingText: 'ENTGELTABSCHLUSS',
  }),
  definePurchases(club, {
    merchants: ['Decathlon', 'Getränke Hoffmann', 'OBI'],
    monthlyCount: [1, 3],
    amountMinor: [24_00, 160_00],
  }),
  defineOwnTransfer(club, clubReserve, {
    day: 20,
    months: QUARTER_START_MONTHS,
    amountMinor: 750_00,
    purpose: 'Zuführung Rücklage',
  }),
];

import { PageSizes, PDFDocument, type PDFFont, type PDFPage, rgb, StandardFonts } from 'pdf-lib';
import { formatDecimal, sumAmounts } from '../../../src/domain/money';
import type { DateRange, IsoDate } from '../../../src/types/primitives';
import { splitIntoChunks } from '../../../src/utils/collections';
import { BANK_PROFILES } from '../bankProfiles';
import type { FakeAccount } from './accounts';
import type { Ledger } from './ledger';

type TableRow = [date: string, text: string, amount: string];

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const MARGIN = 56;
const TABLE_TOP = PAGE_HEIGHT - 180;
const ROW_HEIGHT = 20;
const ROWS_PER_PAGE = 30;
const FONT_SIZE = 10;
const MAX_TEXT_LENGTH = 58;

function formatGermanDate(date: IsoDate): string {
  return date.split('-').reverse().join('.');
}

function listTableRows(ledger: Ledger, account: FakeAccount, period: DateRange): TableRow[] {
  const entriesSinceStart = ledger
    .listBookedEntries(account)
    .filter(entry => entry.bookingDate >= period.startDate);
  const entries = entriesSinceStart.filter(entry => entry.bookingDate <= period.endDate);
  const openingMinor = ledger.getBalance(account) - sumAmounts(entriesSinceStart);
  const buildRow = (date: IsoDate, text: string, amountMinor: number): TableRow => [
    formatGermanDate(date),
    // The standard fonts have no glyphs beyond Windows-1252.
    text
      .replace(/[^ -~¡-ÿ]/g, '.')
      .trim()
      .slice(0, MAX_TEXT_LENGTH),
    `${formatDecimal(amountMinor, account.currency, ',')} ${account.currency}`,
  ];
  return [
    buildRow(period.startDate, 'Alter Kontostand', openingMinor),
    ...entries.map(entry =>
      buildRow(entry.bookingDate, `${entry.counterpartyName}  ${entry.purpose}`, entry.amountMinor),
    ),
    buildRow(period.endDate, 'Neuer Kontostand', openingMinor + sumAmounts(entries)),
  ];
}

function drawTable(page: PDFPage, font: PDFFont, rows: TableRow[]): void {
  const right = PAGE_WIDTH - MARGIN;
  rows.forEach(([date, text, amount], index) => {
    const y = TABLE_TOP - index * ROW_HEIGHT;
    page.drawText(date, { x: MARGIN, y });
    page.drawText(text, { x: MARGIN + 64, y });
    page.drawText(amount, { x: right - font.widthOfTextAtSize(amount, FONT_SIZE), y });
    page.drawLine({
      start: { x: MARGIN, y: y - 6 },
      end: { x: right, y: y - 6 },
      thickness: 0.5,
      color: rgb(0.8, 0.8, 0.8),
    });
  });
}

/** Renders the bookings of `period`. The same arguments give the same bytes. */
export async function renderStatementPdf(
  ledger: Ledger,
  account: FakeAccount,
  period: DateRange,
  title: string,
): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const pages = splitIntoChunks(listTableRows(ledger, account, period), ROWS_PER_PAGE);
  pages.forEach((rows, index) => {
    const page = pdf.addPage(PageSizes.A4);
    const headerLines = [
      `${title}, Blatt ${index + 1} von ${pages.length}`,
      account.holderName,
      `${account.productName} ${account.iban}`,
    ];
    page.setFont(font);
    page.setFontSize(FONT_SIZE);
    page.drawText(BANK_PROFILES[account.bankId].name, { x: MARGIN, y: PAGE_HEIGHT - 76, size: 22 });
    page.drawText(headerLines.join('\n'), { x: MARGIN, y: PAGE_HEIGHT - 104, lineHeight: 15 });
    drawTable(page, font, rows);
  });
  return pdf.save({ objectsPerTick: Infinity });
}

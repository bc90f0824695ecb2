import { toHex } from '@exodus/bytes/hex.js';
import moment from 'moment';
import { PageSizes, PDFDocument, StandardFonts } from 'pdf-lib';
import { formatHexLines, getModulus, getPaddedExponent } from '../../domain/rsaKeys';
import type { KeyProfile, NamedKey } from '../../types/keys';
import type { Timestamp } from '../../types/primitives';

const PAGE_MARGIN = 56;
const KEY_BYTES_PER_LINE = 32;
const HASH_BYTES_PER_LINE = 16;

const TEXT_STYLES = {
  title: { fontName: StandardFonts.HelveticaBold, size: 20, lineHeight: 24, gap: 8 },
  heading: { fontName: StandardFonts.HelveticaBold, size: 11, lineHeight: 16, gap: 0 },
  body: { fontName: StandardFonts.Helvetica, size: 11, lineHeight: 16, gap: 16 },
  key: { fontName: StandardFonts.Courier, size: 8, lineHeight: 11, gap: 16 },
  hash: { fontName: StandardFonts.CourierBold, size: 12, lineHeight: 16, gap: 16 },
};

export interface IniLetter {
  bankName: string;
  bankCode: string;
  customerId: string | null;
  profile: KeyProfile;
  signingKey: NamedKey;
  fingerprint: string;
  createdAt: Timestamp;
}

/** The bank reads the letter, so it is German whatever the app's language. */
function listParagraphs(letter: IniLetter): [keyof typeof TEXT_STYLES, string[]][] {
  const { key, userId, number, version } = letter.signingKey;
  const facts = [
    `Kreditinstitut: ${letter.bankName}`,
    `Bankleitzahl: ${letter.bankCode}`,
    `Benutzerkennung: ${userId}`,
    `Kunden-ID: ${letter.customerId ?? userId}`,
    `Sicherheitsprofil: ${letter.profile.method}-${letter.profile.version}, FinTS 3.0`,
    `Schlüsselnummer: ${number}`,
    `Schlüsselversion: ${version}`,
    `Datum: ${moment(letter.createdAt).format('DD.MM.YYYY, HH:mm')} Uhr`,
  ];
  return [
    ['title', ['INI-Brief']],
    ['body', facts],
    ['heading', ['Exponent']],
    ['key', formatHexLines(toHex(getPaddedExponent(key)), KEY_BYTES_PER_LINE)],
    ['heading', ['Modulus']],
    ['key', formatHexLines(toHex(getModulus(key)), KEY_BYTES_PER_LINE)],
    ['heading', ['Hashwert (SHA-256)']],
    ['hash', formatHexLines(letter.fingerprint, HASH_BYTES_PER_LINE)],
    ['body', ['Ich bestätige diesen öffentlichen Schlüssel für meine elektronische Signatur.', '']],
    ['body', ['_'.repeat(70), 'Ort, Datum, Name und Unterschrift']],
  ];
}

/** Writes the PDF with which the user confirms the public signing key on paper. */
export async function writeIniLetter(letter: IniLetter): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage(PageSizes.A4);
  let y = page.getHeight() - PAGE_MARGIN - TEXT_STYLES.title.size;
  for (const [style, lines] of listParagraphs(letter)) {
    const { fontName, size, lineHeight, gap } = TEXT_STYLES[style];
    const font = pdf.embedStandardFont(fontName);
    page.drawText(lines.join('\n'), { x: PAGE_MARGIN, y, font, size, lineHeight });
    y -= lines.length * lineHeight + gap;
  }
  return pdf.save();
}

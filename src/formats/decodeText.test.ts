import { decodeText } from './decodeText';

const TEXT_WITH_ONE_UMLAUT =
  'Vielen Dank und die besten Wuensche von der ganzen Familie an den lieben Herrn Müller';

describe('decodeText', () => {
  it.each(['utf8', 'latin1'])('keeps the only umlaut of a text in %s', async encoding => {
    expect(await decodeText(Buffer.from(TEXT_WITH_ONE_UMLAUT, encoding))).toBe(
      TEXT_WITH_ONE_UMLAUT,
    );
  });

  it.each(['utf8', 'latin1'])('keeps an umlaut far into a text in %s', async encoding => {
    const text = '05.01.2027;Lidl;-8,40\n'.repeat(2000) + TEXT_WITH_ONE_UMLAUT;

    expect(await decodeText(Buffer.from(text, encoding))).toBe(text);
  });

  it('reads Windows-1252 that resembles no language', async () => {
    const text = `ß${'x'.repeat(90)}`;

    expect(await decodeText(Buffer.from(text, 'latin1'))).toBe(text);
  });

  it.each(['utf8', 'utf16le'])('removes the byte order mark of %s', async encoding => {
    expect(await decodeText(Buffer.from('\ufeff5 €', encoding))).toBe('5 €');
  });

  it.each(['utf8', 'utf16le'])('keeps every character of a long %s text', async encoding => {
    const text = 'ü€😀 '.repeat(50_000);

    expect(await decodeText(Buffer.from(`\ufeff${text}`, encoding))).toBe(text);
  });

  it('recognises a long UTF-8 text without a byte order mark', async () => {
    const text = '€€€ '.repeat(50_000);

    expect(await decodeText(Buffer.from(text))).toBe(text);
  });
});

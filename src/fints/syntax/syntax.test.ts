import fc from 'fast-check';
import { defineSegment, repeated } from './defineSegment';
import { date, group, includeIf, integer, list, optional, text } from './fields';
import { parseMessage, serialiseMessage } from './message';
import { parseSegments } from './parseSegments';
import { numberSegments, serialiseSegments } from './serialiseSegments';

const encodeLatin1 = value => new Uint8Array(Buffer.from(value, 'latin1'));
const parseText = value => parseSegments(encodeLatin1(value));
const serialiseContent = content =>
  Buffer.from(serialiseSegments(numberSegments([content], 3))).toString('latin1');
const buildContent = elements => ({ code: 'HKTST', version: 1, elements });
const matchCode = code => expect.objectContaining({ code });

describe('parseSegments', () => {
  it('accepts an empty reference number', () => {
    expect(parseText("HIRMG:2:2:+0010::OK'")).toEqual([
      { code: 'HIRMG', number: 2, version: 2, elements: [['0010', '', 'OK']] },
    ]);
  });

  it('ignores delimiters inside a binary member', () => {
    expect(parseText("HIKAZ:4:7:3+@4@'+:?+@0@'")[0].elements).toEqual([
      [encodeLatin1("'+:?")],
      [new Uint8Array()],
    ]);
  });

  it.each(['HIRMG:2:2+0010', "HIKAZ:4:7+@9@abc'", "HIKAZ:4:7+@2@abc'", "HIKAZ:4:7+@x@'", "text'"])(
    'rejects %s',
    input => {
      expect(() => parseText(input)).toThrow(matchCode('fints.responseUnreadable'));
    },
  );

  it('restores any serialised members', () => {
    const latin1Text = fc
      .uint8Array({ minLength: 1 })
      .map(bytes => Buffer.from(bytes).toString('latin1'));
    const element = fc.array(fc.oneof(latin1Text, fc.uint8Array()), { minLength: 1 });

    fc.assert(
      fc.property(fc.array(element), elements => {
        const segments = numberSegments([buildContent(elements)], 3);
        expect(parseSegments(serialiseSegments(segments))).toEqual(segments);
      }),
      { seed: 1 },
    );
  });
});

describe('serialiseSegments', () => {
  it('escapes the syntax characters', () => {
    expect(serialiseContent(buildContent([["@+:'?"]]))).toBe("HKTST:3:1+?@?+?:?'??'");
  });

  it('omits trailing empty members and elements', () => {
    expect(serialiseContent(buildContent([[''], ['', 'a', ''], ['']]))).toBe("HKTST:3:1++:a'");
  });

  it('rejects text outside ISO-8859-1', () => {
    expect(() => serialiseContent(buildContent([['€']]))).toThrow(
      matchCode('fints.characterUnsupported'),
    );
  });
});

describe('message', () => {
  it('states its own size in the header', () => {
    const bytes = serialiseMessage({
      dialogId: '0',
      messageNumber: 1,
      segments: [],
      trailerNumber: 2,
    });

    expect(Number(parseSegments(bytes)[0].elements[0][0])).toBe(bytes.length);
  });

  it('rejects an HTML page', () => {
    expect(() => parseMessage(encodeLatin1('<html>Wartung</html>'))).toThrow(
      matchCode('fints.notFintsResponse'),
    );
  });

  it('rejects a message that is truncated after a segment', () => {
    expect(() =>
      parseMessage(encodeLatin1("HNHBK:1:3+000000000099+300+1+1'HIRMG:2:2+0010'")),
    ).toThrow(matchCode('fints.responseUnreadable'));
  });
});

describe('defineSegment', () => {
  const HKTST = defineSegment('HKTST', [1, 2], version => ({
    startDate: includeIf(version >= 2, date),
    limits: group({ range: optional(group({ min: integer, max: integer })), codes: list(text) }),
    names: repeated(text),
  }));
  const values = { startDate: '2027-01-09', limits: { codes: ['A', 'B'] }, names: ['x', 'y'] };

  it('keeps the positions of an absent inner group', () => {
    expect(serialiseContent(HKTST.encode(values))).toBe("HKTST:3:2+20270109+::A:B+x+y'");
  });

  it('omits a field that the version lacks', () => {
    expect(serialiseContent(HKTST.encode(values, 1))).toBe("HKTST:3:1+::A:B+x+y'");
  });

  it('decodes what it encodes', () => {
    expect(HKTST.decode(HKTST.encode(values))).toEqual(values);
  });

  it('rejects an unknown version', () => {
    expect(() => HKTST.decodeAll(parseText("HKTST:3:9'"))).toThrow('version 9');
  });
});

import { parseSegments } from '../syntax/parseSegments';
import { DEBIT_SEGMENTS, readLeadTime } from './debitSegments';

function decodeParameters(scheme, text) {
  return DEBIT_SEGMENTS[scheme].batch.announcement.decode(parseSegments(Buffer.from(text))[0])
    .parameters;
}

describe('readLeadTime', () => {
  it.each([
    ['CORE', 'RCUR', "HIDMES:5:1:3+1+1+0+2:28:5:30:1000:J:N'", [2, 28, null]],
    ['CORE', 'FRST', "HIDMES:5:1:3+1+1+0+2:28:5:30:1000:J:N'", [5, 30, null]],
    ['CORE', 'RCUR', "HIDMES:5:2:3+1+1+1+0;0;1;130000:0;0;360:999:N:J'", [1, 360, '130000']],
    [
      'CORE',
      'OOFF',
      "HIDMES:5:2:3+1+1+1+1;0;1;080000;0;1;2;090000;2;2;5;100000:0;0;90:999:N:J'",
      [5, 90, '100000'],
    ],
    ['B2B', 'RCUR', "HIBMES:5:2:3+1+1+1+0;1;110000:0;360:999:N:J'", [1, 360, '110000']],
  ])(
    'reads %s %s from %s',
    (scheme, sequenceType, text, [minBankDayCount, maxDayCount, cutOffTime]) => {
      expect(readLeadTime(decodeParameters(scheme, text), { scheme, sequenceType })).toEqual({
        minBankDayCount,
        maxDayCount,
        cutOffTime,
      });
    },
  );
});

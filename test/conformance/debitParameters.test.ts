import fs from 'node:fs';
import path from 'node:path';
import { DEBIT_SEGMENTS, readLeadTime } from '../../src/fints/debits/debitSegments';
import { parseSegments } from '../../src/fints/syntax/parseSegments';
import { loadRecording } from './fintsRecordings';

const responses = fs
  .readdirSync(path.join(process.env.FIXTURE_DIRECTORY, 'fints-recordings'), { recursive: true })
  .filter(name => name.endsWith('.json'))
  .flatMap(name => loadRecording(name).exchanges ?? [])
  .map(exchange => exchange.response)
  .join('');

describe.each(Object.entries(DEBIT_SEGMENTS))('recorded %s parameters', (scheme, segments) => {
  it.each(['single', 'batch'])('give a plausible lead time for a %s debit', size => {
    const { announcement } = segments[size];
    const texts = responses.match(new RegExp(`${announcement.code}:[^']*'`, 'g'));

    expect(texts.length).toBeGreaterThan(0);
    for (const segment of parseSegments(Buffer.from(texts.join('')))) {
      const leadTime = readLeadTime(announcement.decode(segment).parameters, {
        scheme,
        sequenceType: 'RCUR',
      });
      expect([1, 2]).toContain(leadTime.minBankDayCount);
      expect([28, 30, 90, 360]).toContain(leadTime.maxDayCount);
    }
  });
});

import { DEFAULT_LEAD_TIME, type DebitLeadTime } from '../../domain/debits/collectionDates';
import type { BatchLimits, LeadTime } from '../../types/paymentAccount';
import type { DebitTerms } from '../../types/paymentDocument';
import { splitIntoChunks } from '../../utils/collections';
import { ANNOUNCEMENT_FIELDS } from '../segments/groups';
import {
  BATCH_LIMIT_FIELDS,
  BATCH_ORDER_FIELDS,
  leadTime,
  PAIN_ORDER_FIELDS,
} from '../segments/transfers';
import { defineSegment, type SegmentDefinition } from '../syntax/defineSegment';
import { group, includeIf, list, text, unused } from '../syntax/fields';

/** Version 1 has the two lead times; version 2 has the coded lists and the descriptors. */
export interface DebitParameters {
  recurringLeadTime?: LeadTime;
  firstLeadTime?: LeadTime;
  codedMinLeadTimes?: string;
  codedMaxLeadTimes?: string;
  batchLimits?: BatchLimits;
  descriptors: string[];
}

const OBSOLETE_COR1_CODE = '1';
const SEQUENCE_CODES = { any: '0', recurring: '1', first: '2' };

function defineAnnouncement(
  code: string,
  { isBatch }: { isBatch: boolean },
): Pick<SegmentDefinition<{ parameters: DebitParameters }>, 'code' | 'versions' | 'decode'> {
  return defineSegment(code, [1, 2], version => ({
    ...ANNOUNCEMENT_FIELDS,
    parameters: group({
      recurringLeadTime: includeIf(version === 1, leadTime),
      firstLeadTime: includeIf(version === 1, leadTime),
      codedMinLeadTimes: includeIf(version === 2, text),
      codedMaxLeadTimes: includeIf(version === 2, text),
      batchLimits: includeIf(isBatch, group(BATCH_LIMIT_FIELDS)),
      purposeCodes: unused(),
      descriptors: list(text),
    }),
  }));
}

/** The order and its announcement for a single and a batch direct debit, by scheme. */
export const DEBIT_SEGMENTS = {
  CORE: {
    single: {
      job: defineSegment('HKDSE', [1, 2], PAIN_ORDER_FIELDS),
      announcement: defineAnnouncement('HIDSES', { isBatch: false }),
    },
    batch: {
      job: defineSegment('HKDME', [1, 2], BATCH_ORDER_FIELDS),
      announcement: defineAnnouncement('HIDMES', { isBatch: true }),
    },
  },
  B2B: {
    single: {
      job: defineSegment('HKBSE', [1, 2], PAIN_ORDER_FIELDS),
      announcement: defineAnnouncement('HIBSES', { isBatch: false }),
    },
    batch: {
      job: defineSegment('HKBME', [1, 2], BATCH_ORDER_FIELDS),
      announcement: defineAnnouncement('HIBMES', { isBatch: true }),
    },
  },
};

/**
 * A coded list repeats `type;sequence;…values`, for B2B without the type.
 * Returns the values of the entry that applies to `sequenceCode`.
 */
function findCodedValues(
  codedList: string | undefined,
  valueCount: number,
  scheme: DebitTerms['scheme'],
  sequenceCode: string,
): Partial<string[]> {
  const members = codedList?.split(';') ?? [];
  const entries =
    scheme === 'B2B'
      ? splitIntoChunks(members, valueCount + 1)
      : splitIntoChunks(members, valueCount + 2)
          .filter(([type]) => type !== OBSOLETE_COR1_CODE)
          .map(entry => entry.slice(1));
  return (
    entries.find(([code]) => code === SEQUENCE_CODES.any || code === sequenceCode)?.slice(1) ?? []
  );
}

export function readLeadTime(
  parameters: DebitParameters,
  { scheme, sequenceType }: Omit<DebitTerms, 'creditorId'>,
): DebitLeadTime {
  const sequence = sequenceType === 'FRST' || sequenceType === 'OOFF' ? 'first' : 'recurring';
  const plainLeadTime = parameters[`${sequence}LeadTime`];
  const [minDayCount, cutOffTime] = findCodedValues(
    parameters.codedMinLeadTimes,
    2,
    scheme,
    SEQUENCE_CODES[sequence],
  );
  const [maxDayCount] = findCodedValues(
    parameters.codedMaxLeadTimes,
    1,
    scheme,
    SEQUENCE_CODES[sequence],
  );
  return {
    minBankDayCount: Number(
      plainLeadTime?.minDayCount ?? minDayCount ?? DEFAULT_LEAD_TIME.minBankDayCount,
    ),
    maxDayCount: Number(plainLeadTime?.maxDayCount ?? maxDayCount ?? DEFAULT_LEAD_TIME.maxDayCount),
    cutOffTime: cutOffTime || null,
  };
}

import type { Schedule } from '../../types/plannedPayment';
import { defineSegment } from '../syntax/defineSegment';
import {
  date,
  flag,
  group,
  integer,
  list,
  mapField,
  optional,
  text,
  unused,
  type Field,
} from '../syntax/fields';
import { createSyntaxError } from '../syntax/syntaxError';
import { ANNOUNCEMENT_FIELDS, internationalAccount, PAGING_FIELDS } from './groups';
import { leadTime, PAIN_ORDER_FIELDS } from './transfers';

const ALL_VALUES = '00';

/** Concatenated two-digit values such as `010312`. Decodes to `null` if all values are allowed. */
const allowedValues = mapField<string, number[] | null>(text, {
  decode: digits => (digits === ALL_VALUES ? null : (digits.match(/\d\d/g)?.map(Number) ?? null)),
  encode: values => values?.map(value => String(value).padStart(2, '0')).join('') ?? ALL_VALUES,
});

function defineScheduleField(version: number): Field<Schedule> {
  const members = group({
    firstDate: date,
    unit: text,
    interval: integer,
    executionDay: integer,
    executionTime: unused(version >= 2 ? 1 : 0),
    lastDate: optional(date),
  });
  return mapField(members, {
    decode({ firstDate, unit, interval, executionDay, lastDate = null }): Schedule {
      if (interval === 0) {
        throw createSyntaxError('interval of a standing order is 0');
      }
      return { firstDate, unit: unit === 'W' ? 'week' : 'month', interval, executionDay, lastDate };
    },
    encode: schedule => ({
      ...schedule,
      unit: schedule.unit === 'week' ? 'W' : 'M',
      lastDate: schedule.lastDate ?? undefined,
    }),
  });
}

/** Creates a standing order. */
export const HKCDE = defineSegment('HKCDE', [1], version => ({
  ...PAIN_ORDER_FIELDS,
  schedule: defineScheduleField(version),
}));

export const HICDES = defineSegment('HICDES', [1], {
  ...ANNOUNCEMENT_FIELDS,
  parameters: group({
    purposeLineCount: unused(),
    leadTime,
    monthIntervals: allowedValues,
    monthDays: allowedValues,
  }),
});

/** The list of standing orders. */
export const HKCDB = defineSegment('HKCDB', [1, 2], {
  account: internationalAccount,
  descriptors: list(text),
  orderId: unused(),
  ...PAGING_FIELDS,
});

export const HICDB = defineSegment('HICDB', [1, 2], version => ({
  ...PAIN_ORDER_FIELDS,
  orderId: text,
  schedule: defineScheduleField(version),
  suspension: unused(),
  isChangeable: optional(flag),
  isSuspendable: unused(),
  isDeletable: optional(flag),
}));

/** Changes a standing order. */
export const HKCDN = defineSegment('HKCDN', [1], version => ({
  ...PAIN_ORDER_FIELDS,
  effectiveDate: unused(),
  orderId: text,
  schedule: defineScheduleField(version),
}));

export const HICDNS = defineSegment('HICDNS', [1], {
  ...ANNOUNCEMENT_FIELDS,
  parameters: group({
    scheduledChangeCount: unused(),
    leadTime,
    changeableFields: group({
      iban: flag,
      name: flag,
      amount: flag,
      purpose: flag,
      firstDate: flag,
      unit: flag,
      interval: flag,
      executionDay: flag,
      lastDate: flag,
    }),
    monthIntervals: allowedValues,
    monthDays: allowedValues,
  }),
});

/** Deletes a standing order. */
export const HKCDL = defineSegment('HKCDL', [1, 2], version => ({
  ...PAIN_ORDER_FIELDS,
  effectiveDate: unused(),
  orderId: text,
  schedule: defineScheduleField(version),
}));

import { defineSegment } from '../syntax/defineSegment';
import {
  binary,
  flag,
  group,
  includeIf,
  integer,
  list,
  optional,
  text,
  unused,
} from '../syntax/fields';
import {
  ANNOUNCEMENT_FIELDS,
  internationalAccount,
  money,
  nationalAccount,
  PAGING_FIELDS,
} from './groups';

/** The first elements of every order with one pain transaction. */
export const PAIN_ORDER_FIELDS = {
  account: internationalAccount,
  descriptor: text,
  document: binary,
};

export const BATCH_ORDER_FIELDS = {
  account: internationalAccount,
  /** Atruvia announces it as optional, but rejects its absence. */
  total: money,
  requestsSingleBooking: optional(flag),
  descriptor: text,
  document: binary,
};

export const BATCH_LIMIT_FIELDS = {
  maxItemCount: integer,
  requiresTotal: unused(),
  allowsSingleBooking: flag,
};

export const leadTime = group({ minDayCount: integer, maxDayCount: integer });

/** A transfer. */
export const HKCCS = defineSegment('HKCCS', [1], PAIN_ORDER_FIELDS);

/** A transfer between accounts of one login. */
export const HKCUM = defineSegment('HKCUM', [1], PAIN_ORDER_FIELDS);

export const HICUMS = defineSegment('HICUMS', [1], {
  ...ANNOUNCEMENT_FIELDS,
  parameters: group({ purposeCodes: unused(), descriptors: list(text) }),
});

/** An instant transfer. */
export const HKIPZ = defineSegment('HKIPZ', [1, 2], version => ({
  ...PAIN_ORDER_FIELDS,
  allowsConversion: includeIf(version >= 2, flag),
}));

export const HIIPZ = defineSegment('HIIPZ', [1, 2], {
  orderId: optional(text),
  cancellationCode: unused(),
  status: optional(text),
});

export const HIIPZS = defineSegment('HIIPZS', [1, 2], version => ({
  ...ANNOUNCEMENT_FIELDS,
  parameters: group({
    allowsConversion: unused(version >= 2 ? 1 : 0),
    purposeCodes: unused(),
    descriptors: list(text),
  }),
}));

/** The status of an instant transfer. */
export const HKIPS = defineSegment('HKIPS', [1], {
  account: internationalAccount,
  descriptors: list(text),
  orderId: text,
});

export const HIIPS = defineSegment('HIIPS', [1], {
  account: unused(),
  descriptor: unused(),
  document: unused(),
  orderId: unused(),
  cancellationCode: unused(),
  status: optional(text),
});

export const HIIPSS = defineSegment('HIIPSS', [1], {
  ...ANNOUNCEMENT_FIELDS,
  parameters: group({ minWaitSeconds: integer }),
});

/** A scheduled transfer. */
export const HKCSE = defineSegment('HKCSE', [1], PAIN_ORDER_FIELDS);

export const HICSES = defineSegment('HICSES', [1], {
  ...ANNOUNCEMENT_FIELDS,
  parameters: group({ leadTime }),
});

/** The list of scheduled transfers. */
export const HKCSB = defineSegment('HKCSB', [1], {
  account: internationalAccount,
  descriptors: list(text),
  startDate: unused(),
  endDate: unused(),
  ...PAGING_FIELDS,
});

export const HICSB = defineSegment('HICSB', [1], {
  ...PAIN_ORDER_FIELDS,
  orderId: text,
  isDeletable: optional(flag),
});

/** Cancels a scheduled transfer. */
export const HKCSL = defineSegment('HKCSL', [1], { ...PAIN_ORDER_FIELDS, orderId: text });

/** A batch of transfers. */
export const HKCCM = defineSegment('HKCCM', [1], BATCH_ORDER_FIELDS);

export const HICCMS = defineSegment('HICCMS', [1], {
  ...ANNOUNCEMENT_FIELDS,
  parameters: group(BATCH_LIMIT_FIELDS),
});

/** A scheduled batch of transfers. */
export const HKCME = defineSegment('HKCME', [1], BATCH_ORDER_FIELDS);

export const HICMES = defineSegment('HICMES', [1], {
  ...ANNOUNCEMENT_FIELDS,
  parameters: group({ leadTime, ...BATCH_LIMIT_FIELDS }),
});

/** A foreign transfer as DTAZV. The layouts of versions 6 to 8 are not confirmed. */
export const HKAUB = defineSegment('HKAUB', [5, 9], version => ({
  account: version >= 9 ? internationalAccount : nationalAccount,
  manualYear: includeIf(version >= 9, integer),
  document: binary,
}));

export const HIAUBS = defineSegment('HIAUBS', [9], {
  ...ANNOUNCEMENT_FIELDS,
  parameters: group({ manualYear: integer }),
});

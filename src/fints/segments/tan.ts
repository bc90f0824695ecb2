import { defineSegment, repeated } from '../syntax/defineSegment';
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
import { ANNOUNCEMENT_FIELDS } from './groups';

export const TAN_PROCESS = { submitOrder: '4', submitTan: '2', queryStatus: 'S' } as const;

export const HKTAN = defineSegment('HKTAN', [6, 7], {
  process: text,
  jobCode: optional(text),
  account: unused(),
  orderHash: unused(),
  orderReference: optional(text),
  hasFurtherTan: optional(flag),
  isCancellation: unused(),
  smsAccount: unused(),
  challengeClass: unused(),
  challengeClassParameters: unused(),
  mediumName: optional(text),
});

export const HITAN = defineSegment('HITAN', [6, 7], {
  process: text,
  orderHash: unused(),
  orderReference: text,
  challengeText: text,
  /** HHD_UC: a flicker challenge or an image container. */
  challengeData: optional(binary),
  expiry: unused(),
  mediumName: optional(text),
});

export const HITANS = defineSegment('HITANS', [6, 7], version => ({
  ...ANNOUNCEMENT_FIELDS,
  parameters: group({
    orderOptions: unused(3),
    methods: list(
      group({
        securityFunction: text,
        processVariant: text,
        technicalId: text,
        standardName: text,
        standardVersion: unused(),
        name: text,
        maxTanLength: optional(integer),
        tanFormat: text,
        challengeOptions: unused(10),
        mediumRequirement: text,
        requiresHhdResponse: unused(),
        activeMediumCount: optional(integer),
        maxPollCount: includeIf(version >= 7, integer),
        firstPollSeconds: includeIf(version >= 7, integer),
        nextPollSeconds: includeIf(version >= 7, integer),
        allowsManualPolling: includeIf(version >= 7, flag),
        allowsAutomaticPolling: includeIf(version >= 7, flag),
      }),
    ),
  }),
}));

/** The user's TAN media, such as phones and cards. */
export const HKTAB = defineSegment('HKTAB', [4, 5], { mediumType: integer, mediumClass: text });

export const HITAB = defineSegment('HITAB', [4, 5], version => ({
  usageOption: unused(),
  media: repeated(
    group({
      mediumClass: unused(),
      status: text,
      cardAndListDetails: unused(version >= 5 ? 11 : 10),
      name: text,
    }),
  ),
}));

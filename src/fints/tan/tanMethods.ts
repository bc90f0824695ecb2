import type { TanMethodKind, TanMethodOption } from '../../types/tan';
import { HITANS } from '../segments/tan';
import type { SegmentValues } from '../syntax/defineSegment';
import type { SegmentContent } from '../syntax/segment';

const MIN_POLL_SECONDS = 2;
const NUMERIC_TAN_FORMAT = '1';
const MEDIUM_REQUIRED = '2';

export interface PollingRules {
  firstDelayMs: number;
  intervalMs: number;
  maxPollCount: number;
  isAutomatic: boolean;
}

export interface TanMethod extends TanMethodOption {
  /** The HKTAN version to use. */
  segmentVersion: number;
  /** Process variant 1 submits an order hash first. Kontor implements variant 2 only. */
  isSupported: boolean;
  maxTanLength: number | null;
  isNumericTan: boolean;
  requiresMedium: boolean;
  polling: PollingRules;
}

type AnnouncedMethod = SegmentValues<typeof HITANS>['parameters']['methods'][number];

/** Security function numbers differ between banks, so the kind follows from the identifiers. */
function classifyMethod({ technicalId, standardName }: AnnouncedMethod): TanMethodKind {
  if (/^Decouple/i.test(standardName)) {
    return 'decoupled';
  }
  if (/^(Q1S|HHD1\.[34].*QR)/.test(technicalId)) {
    return 'qr';
  }
  if (/^(MS1|photoTAN)/.test(technicalId)) {
    return 'photo';
  }
  return /^HHD1\.[34].*OPT/.test(technicalId) ? 'flicker' : 'typed';
}

function getPollDelayMs(announcedSeconds = 0): number {
  return Math.max(announcedSeconds, MIN_POLL_SECONDS) * 1000;
}

function buildMethod(method: AnnouncedMethod, segmentVersion: number): TanMethod {
  return {
    id: method.securityFunction,
    name: method.name,
    kind: classifyMethod(method),
    segmentVersion,
    isSupported: method.processVariant === '2',
    maxTanLength: method.maxTanLength || null,
    isNumericTan: method.tanFormat === NUMERIC_TAN_FORMAT,
    requiresMedium: method.mediumRequirement === MEDIUM_REQUIRED && method.activeMediumCount !== 0,
    polling: {
      firstDelayMs: getPollDelayMs(method.firstPollSeconds),
      intervalMs: getPollDelayMs(method.nextPollSeconds),
      maxPollCount: method.maxPollCount || Infinity,
      isAutomatic: method.allowsAutomaticPolling ?? true,
    },
  };
}

/** Returns each method of the HITANS in `segments` once, in the highest version that lists it. */
export function readTanMethods(segments: readonly SegmentContent[]): TanMethod[] {
  const methods = HITANS.versions.flatMap(version =>
    HITANS.decodeAll(segments.filter(segment => segment.version === version))
      .flatMap(announcement => announcement.parameters.methods)
      .map(method => buildMethod(method, version)),
  );
  return [...new Map(methods.map(method => [method.id, method])).values()];
}

export function getMethodOption({ id, name, kind }: TanMethod): TanMethodOption {
  return { id, name, kind };
}

import { HIBPA } from '../segments/parameters';
import type { SegmentDefinition } from '../syntax/defineSegment';
import { text } from '../syntax/fields';
import type { SegmentContent } from '../syntax/segment';

const ANNOUNCEMENT_CODE_PATTERN = /^[A-Z]I[A-Z]{3}S$/;

/** A parameter segment such as HISALS, which announces one version of the job HKSAL. */
interface Announcement extends SegmentContent {
  elements: string[][];
}

/** BPD. Announcements stay undecoded, so that stored parameters also serve jobs added later. */
export interface BankParameters {
  version: number;
  announcements: Announcement[];
}

/** The code of a segment and the versions of it that Kontor implements. */
export type SegmentType = Pick<SegmentDefinition<unknown>, 'code' | 'versions'>;

export function readBankParameters(segments: readonly SegmentContent[]): BankParameters | null {
  const header = HIBPA.decodeFirst(segments);
  const announcements = segments
    .filter(segment => ANNOUNCEMENT_CODE_PATTERN.test(segment.code))
    .map(({ code, version, elements }) => ({
      code,
      version,
      elements: elements.map(element => element.map(member => text.decode([member]))),
    }));
  return header && announcements.length > 0 ? { version: header.version, announcements } : null;
}

function findAnnouncement(parameters: BankParameters, type: SegmentType): Announcement | undefined {
  return parameters.announcements
    .filter(({ code, version }) => code === type.code && type.versions.includes(version))
    .sort((first, second) => second.version - first.version)[0];
}

/** Returns the highest version of `job` that both the bank and Kontor support. */
export function findJobVersion(parameters: BankParameters, job: SegmentType): number | undefined {
  const code = `${job.code[0]}I${job.code.slice(2)}S`;
  return findAnnouncement(parameters, { code, versions: job.versions })?.version;
}

/** Returns the parameter group of the highest announced version that `definition` supports. */
export function findJobParameters<Parameters>(
  parameters: BankParameters,
  definition: SegmentType & { decode(segment: SegmentContent): { parameters: Parameters } },
): Parameters | undefined {
  const announcement = findAnnouncement(parameters, definition);
  return announcement && definition.decode(announcement).parameters;
}

import { createTimeSlicer } from '../../utils/scheduling';
import { createFieldError, type SourceLocation } from '../formatErrors';
import { splitSwiftLines } from '../swift/swiftLines';
import { LINE_LENGTH } from './readDetails';

export interface Mt940Field {
  tag: string;
  lines: string[];
  location: SourceLocation;
}

/** In joined files, a terminator, an envelope or a byte order mark can precede `:20:`. */
const TAG_PATTERN = /^(?:-?\}?(?:\{.*\{4:)?\ufeff?(?=:20:))?:(\d\d[A-Z]?|NS):/;
const TAGS_AFTER_DETAILS = new Set(['61', '62F', '62M', '64', '65', '86', '90C', '90D', 'NS']);
const TERMINATOR_PATTERN = /^-(\s*$|\})/;
const INDENTED_ENTRY_PATTERN = /^\s+:61:\d{6}/;

/** Spaces within the line length can be part of a wrapped text; those beyond it are padding. */
function removePadding(line: string): string {
  const isPadded = line.length > LINE_LENGTH && line.trimEnd().length <= LINE_LENGTH;
  return isPadded ? line.slice(0, LINE_LENGTH) : line;
}

/** A wrapped time of day such as `:20:37` looks like a tag at the start of a line in `:86:`. */
function isTagAfterDetails(tag: string, nextLine: string | undefined): boolean {
  return TAGS_AFTER_DETAILS.has(tag) || (tag === '20' && /^:2[15]:/.test(nextLine ?? ''));
}

/** Returns the fields of each statement. Text between statements, such as an envelope, is skipped. */
export async function splitStatements(text: string): Promise<Mt940Field[][]> {
  const slicer = createTimeSlicer();
  const lines = splitSwiftLines(text);
  const statements: Mt940Field[][] = [];
  let field: Mt940Field | undefined;
  for (let index = 0; index < lines.length; index++) {
    const line = removePadding(lines[index]);
    const match = TAG_PATTERN.exec(line);
    if (match && (field?.tag !== '86' || isTagAfterDetails(match[1], lines[index + 1]))) {
      const location: SourceLocation = { unit: 'line', position: index + 1 };
      field = { tag: match[1], lines: [line.slice(match[0].length)], location };
      if (field.tag === '20' || statements.length === 0) {
        statements.push([]);
      }
      statements[statements.length - 1].push(field);
      if (field.tag === '61' && slicer.isSliceExpired()) {
        await slicer.yieldToEventLoop();
      }
    } else if (TERMINATOR_PATTERN.test(line)) {
      field = undefined;
    } else if (INDENTED_ENTRY_PATTERN.test(line)) {
      // Read as a continuation line, this booking would be lost.
      throw createFieldError('booking', line, { unit: 'line', position: index + 1 });
    } else {
      field?.lines.push(line);
    }
  }
  return statements;
}

import { normaliseLineEnds } from '../lineEnds';

/** Older FinTS servers end lines in `@@`. It is a line end only if the first field ends in it. */
const LEGACY_LINE_END_PATTERN = /^[\s@]*:\w{2,3}:[^\r\n@]*@@/;

export function splitSwiftLines(text: string): string[] {
  if (LEGACY_LINE_END_PATTERN.test(text)) {
    return text.trim().split('@@');
  }
  return normaliseLineEnds(text).split('\n');
}

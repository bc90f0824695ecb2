/** Files that were converted twice have two carriage returns in each line end. */
export function normaliseLineEnds(text: string): string {
  return text.replaceAll('\r\r\n', '\n').replaceAll('\r\n', '\n').replaceAll('\r', '\n');
}

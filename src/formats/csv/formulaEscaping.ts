/** Spreadsheets run a cell that starts with `=`, `+`, `-` or `@`, unless an apostrophe precedes it. */
export function escapeFormula(text: string): string {
  return /^['\s]*[=+\-@]/.test(text) ? `'${text}` : text;
}

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && /^['\s]*[=+\-@]/.test(cell) ? cell.slice(1) : cell;
}

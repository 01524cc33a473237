const FORMULA = /^\s*[=+\-@]/;
const SAFE_INTEGER = /^[1-9]\d{0,10}$/;
/** Short texts that a spreadsheet would rewrite as a number, date or truth value: 007, 3/4, 5 Mar. */
const VALUE =
  /^(?:true|false|(?=.*\d)[\d\s.,:/%()$€£₹-]*(?:e\+?|[ap]m|(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*)?[\d\s.,:/-]*)$/i;
const LONGEST_VALUE = 32;

/** Leading apostrophes are skipped, so that text which looks guarded is guarded again. */
function needsGuard(text: string): boolean {
  const bare = text[0] === "'" ? text.replace(/^'+/, '') : text;
  if (FORMULA.test(bare)) return true;
  return bare.length <= LONGEST_VALUE && VALUE.test(bare) && !SAFE_INTEGER.test(bare);
}

/** Puts an apostrophe before text that a spreadsheet would otherwise run or rewrite. */
export function guardText(text: string): string {
  return needsGuard(text) ? `'${text}` : text;
}

/** Undoes `guardText` exactly. */
export function unguardText(cell: string): string {
  return cell[0] === "'" && needsGuard(cell) ? cell.slice(1) : cell;
}

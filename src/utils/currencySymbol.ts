const symbols = new Map<string, string>();

/** A currency's unambiguous symbol (₹, $, CA$), or its code where it has none. */
export function currencySymbol(code: string): string {
  let symbol = symbols.get(code);
  if (symbol === undefined) {
    // Hermes on iOS has no formatToParts, so the symbol is what remains of a formatted zero.
    const zero = new Intl.NumberFormat('en', { style: 'currency', currency: code }).format(0);
    symbol = zero.replace(/[\d.,]/g, '').trim() || code;
    symbols.set(code, symbol);
  }
  return symbol;
}

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

/** Parses a number as people write it: `1.5`, `1,5`, `−2` or full-width digits. Otherwise NaN. */
export function parseDecimal(text: string): number {
    const normalized = text.normalize('NFKC').trim().replace(',', '.').replace('−', '-');
    return DECIMAL_PATTERN.test(normalized) ? Number(normalized) : NaN;
}

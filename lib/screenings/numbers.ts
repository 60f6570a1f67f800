const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;

/** Parses an unsigned decimal with a point or a comma, in any language. Returns null for other text. */
export function parseDecimal(text: string): number | null {
  const normalized = text.normalize('NFKC').trim().replace(',', '.');
  return DECIMAL_PATTERN.test(normalized) ? Number(normalized) : null;
}

export function roundHalfUp(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  // toFixed removes the floating-point error that would round an exact half down.
  return Math.round(Number((value * scale).toFixed(8))) / scale;
}

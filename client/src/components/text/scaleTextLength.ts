/** Phones apply the system's text size, and `maxFontSizeMultiplier`, themselves. */
export function scaleTextLength(length: number, _maxMultiplier: number): number {
  return length;
}

const DEFAULT_REM = 16;

/** Follows the browser's text size up to `maxMultiplier`. react-native-web accepts CSS where phones take a number. */
export function scaleTextLength(length: number, maxMultiplier: number): string {
  return `min(${length / DEFAULT_REM}rem, ${length * maxMultiplier}px)`;
}

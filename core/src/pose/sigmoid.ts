export function applySigmoid(logit: number): number {
  'worklet';
  return 1 / (1 + Math.exp(-logit));
}

export function roundNumber(value: number, fractionDigitCount: number): number {
  const scale = 10 ** fractionDigitCount;
  return Math.round(value * scale) / scale;
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** From 0 to 100. It stays at 99 until `value` reaches `target`, so that 100% always means done. */
export function calculateProgressPercent(value: number, target: number): number {
  if (value >= target) return 100;
  return clampNumber(Math.round((value * 100) / target), 0, 99);
}

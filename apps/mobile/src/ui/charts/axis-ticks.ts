const MAX_INTERVAL_COUNT = 3;
const STEP_FACTORS = [1, 2, 4, 5, 10];

/** Round, whole-number ticks from 0 to at least `maxValue`. */
export function calculateAxisTicks(maxValue: number): number[] {
  const minStep = Math.max(1, maxValue / MAX_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = Math.min(
    ...STEP_FACTORS.map((factor) => factor * magnitude).filter((candidate) => candidate >= minStep),
  );
  const intervalCount = Math.max(1, Math.ceil(maxValue / step));
  return Array.from({ length: intervalCount + 1 }, (_, index) => index * step);
}

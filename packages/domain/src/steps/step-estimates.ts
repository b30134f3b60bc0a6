const STRIDE_PER_HEIGHT = 0.415;
const DEFAULT_STRIDE_METERS = 0.7;
const KCAL_PER_STEP = 0.04;
const REFERENCE_WEIGHT_KG = 70;

export function estimateDistanceKm(stepCount: number, heightCm: number | undefined): number {
  const strideMeters =
    heightCm === undefined ? DEFAULT_STRIDE_METERS : (heightCm * STRIDE_PER_HEIGHT) / 100;
  return (stepCount * strideMeters) / 1000;
}

export function estimateKcal(stepCount: number, weightKg: number = REFERENCE_WEIGHT_KG): number {
  return stepCount * KCAL_PER_STEP * (weightKg / REFERENCE_WEIGHT_KG);
}

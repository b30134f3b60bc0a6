import { DashPathEffect, Points, type SkPoint } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';

/** A dashed line through `points`, which are in canvas coordinates. */
export function GoalLine({ points, color }: { points: SkPoint[]; color: string }): ReactNode {
  return (
    <Points points={points} mode="polygon" style="stroke" strokeWidth={1.5} color={color}>
      <DashPathEffect intervals={[4, 4]} />
    </Points>
  );
}

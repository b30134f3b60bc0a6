export * from './bar-chart';
export type { ChartLabel } from './chart-frame';
export * from './daily-bar-chart';
export * from './line-chart';
export * from './progress-bar';
export * from './progress-ring';
export * from './sparkline';

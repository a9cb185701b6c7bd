export { Chart } from './Chart';
export type { ChartMark, ChartPoint, ChartProps, ChartTick, TimeSpan } from './types';

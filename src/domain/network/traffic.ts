export const TRAFFIC_SAMPLE_INTERVAL_MS = 5000;

const MAX_SAMPLE_COUNT = 20;

/** Recent rates in kbit/s, oldest first. */
export interface TrafficHistory {
  downKbps: number[];
  upKbps: number[];
}

/** Holds only the devices for which the router records rates. */
export type TrafficByMac = Record<string, TrafficHistory>;

/** Converts the newest samples of `bytesPerSecond`, which is ordered oldest first. */
export function toKbpsSamples(bytesPerSecond: number[]): number[] {
  return bytesPerSecond
    .slice(-MAX_SAMPLE_COUNT)
    .map(rate => Math.max(Math.round((rate * 8) / 1000), 0));
}

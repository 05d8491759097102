import type { VitalSnapshot } from '@/lib/domain/job/entry';
import { calculateNews2 } from '@/lib/domain/vitals/news2';

export const TREND_KEYS = ['pulse', 'bloodPressure', 'spo2', 'news2'] as const;
export type TrendKey = (typeof TREND_KEYS)[number];

/** `x` runs from the first snapshot's time (0) to the last (1), and `y` from low (0) to high (1). */
export interface TrendPoint {
  x: number;
  y: number;
}

export interface Trend {
  label: string;
  /** The recorded values as text, in time order. */
  values: string[];
  /** One line, or systolic and diastolic for blood pressure. */
  lines: TrendPoint[][];
}

type ValueGetter = (snapshot: VitalSnapshot) => number | null;

interface TrendDefinition {
  label: string;
  /** The smallest range of the y axis, so that a change of 1 is not drawn as a steep line. */
  minRange: number;
  getters: ValueGetter[];
}

const TRENDS: Record<TrendKey, TrendDefinition> = {
  pulse: { label: 'Pulse', minRange: 40, getters: [({ pulse }) => pulse] },
  bloodPressure: {
    label: 'Blood pressure',
    minRange: 40,
    getters: [({ sbp }) => sbp, ({ dbp }) => dbp],
  },
  spo2: { label: 'SpO₂', minRange: 10, getters: [({ spo2 }) => spo2] },
  news2: {
    label: 'NEWS2',
    minRange: 6,
    getters: [(snapshot) => calculateNews2(snapshot).score ?? null],
  },
};

/** Returns a function that maps `values` into 0 to 1, centred if they span less than `minRange`. */
function createScale(values: number[], minRange: number): (value: number) => number {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const range = Math.max(max - min, minRange);
  return (value) => 0.5 + (value - (min + max) / 2) / range;
}

/** `snapshots` must be in time order. A missing value has no point, and is never drawn as 0. */
export function buildTrend(key: TrendKey, snapshots: VitalSnapshot[]): Trend {
  const { label, minRange, getters } = TRENDS[key];
  const rows = snapshots.map((snapshot) => getters.map((getValue) => getValue(snapshot)));
  const scaleX = createScale(
    snapshots.map(({ time }) => time.epochMs),
    1,
  );
  const scaleY = createScale(
    rows.flat().filter((value) => value !== null),
    minRange,
  );
  return {
    label,
    values: rows
      .filter((row) => row.some((value) => value !== null))
      .map((row) => row.map((value) => value ?? '–').join('/')),
    lines: getters.map((getValue) =>
      snapshots.flatMap((snapshot) => {
        const value = getValue(snapshot);
        return value === null ? [] : [{ x: scaleX(snapshot.time.epochMs), y: scaleY(value) }];
      }),
    ),
  };
}

import type { VitalSnapshot } from '@/lib/domain/job/entry';
import type { Timestamp } from '@/lib/domain/time/timestamp';
import { calculateNews2, type News2Patient } from '@/lib/domain/vitals/news2';
import {
  describeObservation,
  getObservationFields,
  getObservationLabel,
  OBSERVATION_KEYS,
  type ObservationKey,
} from '@/lib/domain/vitals/observations';
import { getReadingNumber, READINGS } from '@/lib/domain/vitals/readings';

const NEWS2_MIN_SPAN = 6;

/** `x` runs from the first snapshot's time (0) to the last (1), and `y` from low (0) to high (1). */
export interface TrendPoint {
  x: number;
  y: number;
}

export interface Trend {
  label: string;
  /** The recorded values as text, in time order. */
  values: string[];
  /** The time of the last value if the latest snapshot lacks one, so it is not read as current. */
  staleTime: Timestamp | null;
  /** One line, or systolic and diastolic for blood pressure. */
  lines: TrendPoint[][];
}

interface TrendSource {
  label: string;
  minSpan: number;
  getText: (snapshot: VitalSnapshot) => string | undefined;
  lineGetters: ((snapshot: VitalSnapshot) => number | null)[];
}

function createObservationSource(key: ObservationKey): TrendSource {
  const fields = getObservationFields(key);
  return {
    label: getObservationLabel(key),
    minSpan: Math.max(...fields.map((field) => READINGS[field].trendMinSpan)),
    getText: (snapshot) => describeObservation(key, snapshot)?.cell,
    lineGetters: fields.map((field) => (snapshot) => getReadingNumber(field, snapshot)),
  };
}

function createNews2Source(patient: News2Patient): TrendSource {
  return {
    label: 'NEWS2',
    minSpan: NEWS2_MIN_SPAN,
    getText: (snapshot) => calculateNews2(snapshot, patient).score?.toString(),
    lineGetters: [(snapshot) => calculateNews2(snapshot, patient).score ?? null],
  };
}

/** Returns a function that maps `values` into 0 to 1, centred if they span less than `minSpan`. */
function createScale(values: number[], minSpan: number): (value: number) => number {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const span = Math.max(max - min, minSpan);
  return (value) => 0.5 + (value - (min + max) / 2) / span;
}

function buildTrend(source: TrendSource, snapshots: VitalSnapshot[]): Trend {
  const { label, minSpan, getText, lineGetters } = source;
  const scaleX = createScale(
    snapshots.map(({ time }) => time.epochMs),
    1,
  );
  const scaleY = createScale(
    lineGetters.flatMap((getValue) => snapshots.map(getValue)).filter((value) => value !== null),
    minSpan,
  );
  const lastWithValue = snapshots.findLast(getText);
  return {
    label,
    values: snapshots.flatMap((snapshot) => getText(snapshot) ?? []),
    staleTime: lastWithValue && lastWithValue !== snapshots.at(-1) ? lastWithValue.time : null,
    lines: lineGetters.map((getValue) =>
      snapshots.flatMap((snapshot) => {
        const value = getValue(snapshot);
        return value === null ? [] : [{ x: scaleX(snapshot.time.epochMs), y: scaleY(value) }];
      }),
    ),
  };
}

/** Returns a trend for each numeric observation. A missing value has no point, and is never 0. */
export function buildTrends(snapshots: VitalSnapshot[], patient: News2Patient): Trend[] {
  return [...OBSERVATION_KEYS.map(createObservationSource), createNews2Source(patient)]
    .map((source) => buildTrend(source, snapshots))
    .filter(({ lines }) => lines.some((points) => points.length > 0));
}

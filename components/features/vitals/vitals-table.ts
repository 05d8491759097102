import type { VitalSnapshot } from '@/lib/domain/job/entry';
import { joinParts } from '@/lib/domain/text/text-format';
import { formatTimestamp, formatUtcOffset, type TimeStyle } from '@/lib/domain/time/time-format';
import type { News2Parameter, News2Result } from '@/lib/domain/vitals/news2';
import {
  describeObservation,
  getObservationLabel,
  OBSERVATION_KEYS,
  type ObservationKey,
} from '@/lib/domain/vitals/observations';

const MAX_NAMED_PARAMETER_COUNT = 2;

/** The order of an observation chart. The others follow, and `oxygen` shares the SpO₂ row. */
// prettier-ignore
const LEADING_KEYS: ObservationKey[] = ['pulse', 'bloodPressure', 'spo2', 'rr', 'etco2Kpa', 'gcs', 'acvpu', 'tempC'];
const ROW_KEYS = [...new Set([...LEADING_KEYS, ...OBSERVATION_KEYS])].filter(
  (key) => key !== 'oxygen',
);

const SHORT_PARAMETER_NAMES: Record<News2Parameter, string> = {
  rr: 'RR',
  spo2: 'SpO₂',
  onOxygen: 'O₂',
  sbp: 'BP',
  pulse: 'pulse',
  acvpu: 'ACVPU',
  tempC: 'temp',
};

export interface TableRow {
  label: string;
  /** Empty if `snapshot` lacks the observation. */
  getCell: (snapshot: VitalSnapshot) => string;
}

function getObservationCell(key: ObservationKey, snapshot: VitalSnapshot): string {
  const hasOxygenSuffix = key === 'spo2' && snapshot.onOxygen !== null;
  const suffix = hasOxygenSuffix && (snapshot.onOxygen ? 'O₂' : 'air');
  return joinParts([describeObservation(key, snapshot)?.cell, suffix], ' ');
}

/** Returns the rows below the times. A row that no snapshot has a value for is left out. */
export function getTableRows(snapshots: VitalSnapshot[], timeStyle: TimeStyle): TableRow[] {
  const rows: TableRow[] = [
    {
      label: 'Date',
      getCell: ({ time }) => (timeStyle.showsDate ? formatTimestamp(time, 'd MMM') : ''),
    },
    {
      label: 'UTC',
      getCell: ({ time }) => (timeStyle.showsOffset ? formatUtcOffset(time.utcOffsetMinutes) : ''),
    },
    ...ROW_KEYS.map((key) => ({
      label: getObservationLabel(key),
      getCell: (snapshot: VitalSnapshot) => getObservationCell(key, snapshot),
    })),
  ];
  return rows.filter(({ getCell }) => snapshots.some(getCell));
}

function formatShortNames(parameters: News2Parameter[]): string {
  if (parameters.length > MAX_NAMED_PARAMETER_COUNT) return `${parameters.length} of 7`;
  return parameters.map((parameter) => SHORT_PARAMETER_NAMES[parameter]).join(', ');
}

/** As `formatNews2Result`, for a narrow column: `7 red`, or `Missing:` above `SpO₂, temp`. */
export function formatShortResult(result: News2Result): string {
  if (result.isComplete) return `${result.score} ${result.band}`;
  const { missing, unrecordable } = result;
  if (missing.length === 0) return `Unrec.:\n${formatShortNames(unrecordable)}`;
  return `Missing:\n${formatShortNames(missing)}`;
}

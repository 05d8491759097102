import type { VitalSnapshot } from '@/lib/domain/job/entry';
import type { Job } from '@/lib/domain/job/job';
import { getJobIndex } from '@/lib/domain/job/job-index';
import { joinParts } from '@/lib/domain/text/text-format';
import {
  describeObservation,
  getObservationLabel,
  OBSERVATION_KEYS,
  type ObservationKey,
} from '@/lib/domain/vitals/observations';

import { buildVitalsLine } from '../report-lines';
import type { ReportLine, ReportTableRow } from '../report-model';
import { formatHandoverTime } from './handover-time';

const COLUMN_KEYS: ObservationKey[] = ['pulse', 'bloodPressure', 'spo2', 'rr', 'gcs', 'acvpu'];
const MAX_COLUMN_COUNT = 5;
const EMPTY_CELL = '–';

export interface HandoverSigns {
  columns: string[];
  /** The first and latest sets, then the last value of each reading that the latest lacks. */
  lines: ReportLine[];
  /** The sets between the first and the latest. */
  otherLines: ReportLine[];
}

function buildTableRow(snapshot: VitalSnapshot, columnKeys: ObservationKey[]): ReportTableRow {
  const otherKeys = OBSERVATION_KEYS.filter((key) => !columnKeys.includes(key));
  return {
    cells: columnKeys.map((key) => describeObservation(key, snapshot)?.cell ?? EMPTY_CELL),
    otherText: joinParts(
      otherKeys.map((key) => describeObservation(key, snapshot)?.phrase),
      ', ',
    ),
  };
}

/** Returns one line for each earlier set that holds the last value of a reading. */
function buildLastValueLines(job: Job, snapshots: VitalSnapshot[]): ReportLine[] {
  const lastReadings = OBSERVATION_KEYS.map((key) => ({
    key,
    source: snapshots.findLast((snapshot) => describeObservation(key, snapshot)),
  }));
  return snapshots.slice(0, -1).flatMap((snapshot) => {
    const phrases = lastReadings
      .filter(({ source }) => source === snapshot)
      .map(({ key }) => describeObservation(key, snapshot)?.phrase);
    if (phrases.length === 0) return [];
    const time = `last ${formatHandoverTime(job, snapshot.time)}`;
    return { text: joinParts(phrases, ', '), time };
  });
}

export function buildSigns(job: Job): HandoverSigns {
  const snapshots = getJobIndex(job).vitals.filter(({ isInHandover }) => isInHandover);
  const endSnapshots = [...new Set([...snapshots.slice(0, 1), ...snapshots.slice(-1)])];
  const columnKeys = COLUMN_KEYS.filter((key) =>
    endSnapshots.some((snapshot) => describeObservation(key, snapshot)),
  ).slice(0, MAX_COLUMN_COUNT);
  const buildLine = (snapshot: VitalSnapshot): ReportLine =>
    buildVitalsLine(job, snapshot, formatHandoverTime(job, snapshot.time));
  return {
    columns: columnKeys.map(getObservationLabel),
    lines: [
      ...endSnapshots.map((snapshot) => ({
        ...buildLine(snapshot),
        tableRow: buildTableRow(snapshot, columnKeys),
      })),
      ...buildLastValueLines(job, snapshots),
    ],
    otherLines: snapshots.slice(1, -1).map(buildLine),
  };
}

import type { VitalSnapshot } from '@/lib/domain/job/entry';
import type { Job } from '@/lib/domain/job/job';
import { getEventsByCode, getJobIndex } from '@/lib/domain/job/job-index';
import { getSecondsBetween } from '@/lib/domain/time/timestamp';
import { calculateNews2 } from '@/lib/domain/vitals/news2';
import { getReadingNumber, type ReadingField } from '@/lib/domain/vitals/readings';
import { formatSpo2Scale, NEWS2_NOT_APPLICABLE } from '@/lib/domain/vitals/vitals-format';

import type { AuditRow } from './audit-columns';
import { getFirstEvent, PHEA_INDUCTION_CODE } from './audit-facts';

const AFTER_PHEA_WINDOW_SECONDS = 15 * 60;

interface VitalsCells {
  cells: AuditRow;
  /** Why a cell is blank although the job has vitals. */
  remarks: (string | false)[];
}

/** An unrecordable reading counts, so that a later number is not reported in place of it. */
function findAttempts(snapshots: VitalSnapshot[], field: ReadingField): VitalSnapshot[] {
  return snapshots.filter(
    (snapshot) => snapshot[field] !== null || snapshot.unrecordable.includes(field),
  );
}

function buildNews2Cells(job: Job, position: 'first' | 'last', snapshot?: VitalSnapshot): AuditRow {
  if (!snapshot) return {};
  const { score, band } = calculateNews2(snapshot, job);
  return {
    [`${position}_news2_score`]: score,
    [`${position}_news2_band`]: band,
    [`${position}_news2_scale`]: formatSpo2Scale(snapshot),
  };
}

function buildPheaCells(job: Job): VitalsCells {
  const induction = getFirstEvent(getEventsByCode(job, PHEA_INDUCTION_CODE));
  if (!induction) return { cells: {}, remarks: [] };
  const { entries, vitals } = getJobIndex(job);
  const isBefore = (snapshot: VitalSnapshot): boolean =>
    entries.indexOf(snapshot) < entries.indexOf(induction);
  const laterSnapshots = vitals.filter((snapshot) => !isBefore(snapshot));
  const systolicBefore = findAttempts(vitals.filter(isBefore), 'sbp').at(-1)?.sbp;
  const systolicsAfter = findAttempts(laterSnapshots, 'sbp')
    .filter(({ time }) => getSecondsBetween(induction.time, time) <= AFTER_PHEA_WINDOW_SECONDS)
    .map(({ sbp }) => sbp);
  const isLowestKnown = systolicsAfter.every((sbp) => sbp !== null);
  const firstEtco2 = findAttempts(laterSnapshots, 'etco2Kpa')[0]?.etco2Kpa;
  return {
    cells: {
      systolic_before_phea: systolicBefore,
      lowest_systolic_after_phea:
        isLowestKnown && systolicsAfter.length > 0 ? Math.min(...systolicsAfter) : null,
      first_etco2_after_phea_kpa: firstEtco2,
    },
    remarks: [
      systolicBefore === null && 'Systolic before PHEA: unrecordable',
      !isLowestKnown && 'Lowest systolic after PHEA: unrecordable',
      firstEtco2 === null && 'First EtCO₂ after PHEA: unrecordable',
    ],
  };
}

export function buildAuditVitalsCells(job: Job): VitalsCells {
  const { vitals } = getJobIndex(job);
  const scoredSnapshots = vitals.filter((snapshot) => calculateNews2(snapshot, job).isComplete);
  const [firstGcsSnapshot] = findAttempts(vitals, 'gcs');
  const phea = buildPheaCells(job);
  return {
    cells: {
      ...buildNews2Cells(job, 'first', scoredSnapshots[0]),
      ...buildNews2Cells(job, 'last', scoredSnapshots.at(-1)),
      first_gcs_total: firstGcsSnapshot && getReadingNumber('gcs', firstGcsSnapshot),
      ...phea.cells,
    },
    remarks: [job.isUnder16OrPregnant && NEWS2_NOT_APPLICABLE, ...phea.remarks],
  };
}

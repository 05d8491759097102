import type { Tone } from '@/lib/design/tokens';
import { getArrestSegments } from '@/lib/domain/arrest/arrest-segments';
import { ARREST_EVENTS, getRhythmName } from '@/lib/domain/catalogue/catalogue';
import type { InitialEventCode, JobEvent } from '@/lib/domain/job/entry';
import type { Job } from '@/lib/domain/job/job';
import { getEventsByCode } from '@/lib/domain/job/job-index';
import { joinParts } from '@/lib/domain/text/text-format';
import type { TimedEntry } from '@/lib/domain/time/time-order';
import {
  getTourniquetPeriods,
  isTourniquetEvent,
  TOURNIQUET_OFF_CODE,
} from '@/lib/domain/time/tourniquet-time';

import type { TimeRange } from './time-scale';

/** Beyond this, further interventions share one row, so that the chart's height is bounded. */
const MAX_INTERVENTION_ROW_COUNT = 16;

interface RowMark {
  epochMs: number;
  /** A dose, an energy or a name. Empty where the row's title says it all. */
  text: string;
  unit?: string | null;
}

export interface ChartRow {
  title: string;
  tone: Tone;
  /** In time order. */
  marks: RowMark[];
  bars: TimeRange[];
}

interface RowType {
  title: string;
  tone: Tone;
  /** Rows are sorted by this, and then by their first time. */
  order: number;
}

// prettier-ignore
const ROW_TYPES = {
  arrest: { title: 'Arrest', tone: 'danger', order: 0 },
  cpr: { title: 'CPR', tone: 'warning', order: 1 },
  mechanicalCpr: { title: 'Mechanical CPR', tone: 'warning', order: 2 },
  rhythm: { title: 'Rhythm', tone: 'neutral', order: 3 },
  shock: { title: 'Shocks', tone: 'danger', order: 4 },
  drug: { title: '', tone: 'drug', order: 5 },
  tourniquet: { title: 'Tourniquet', tone: 'intervention', order: 6 },
  intervention: { title: '', tone: 'intervention', order: 7 },
  otherIntervention: { title: 'Other interventions', tone: 'intervention', order: 8 },
  marker: { title: 'Markers', tone: 'warning', order: 9 },
} satisfies Record<string, RowType>;

type Placement = [row: RowType, text: string, unit?: string | null];

const INITIAL_EVENT_PLACEMENTS: Record<InitialEventCode, Placement> = {
  arrestTime: [ROW_TYPES.arrest, 'Onset'],
  witnessed: [ROW_TYPES.arrest, 'Witnessed'],
  bystanderCpr: [ROW_TYPES.cpr, 'Bystander'],
  bystanderAed: [ROW_TYPES.shock, 'AED'],
};

const ARREST_PLACEMENTS: Record<string, Placement | undefined> = {
  [ARREST_EVENTS.cprStart.code]: [ROW_TYPES.cpr, 'Crew'],
  [ARREST_EVENTS.mechanicalCprOn.code]: [ROW_TYPES.mechanicalCpr, 'On'],
  [ARREST_EVENTS.mechanicalCprOff.code]: [ROW_TYPES.mechanicalCpr, 'Off'],
};

function getEventPlacement(event: JobEvent): Placement {
  const { category, code, label, dose, unit, detail } = event;
  switch (category) {
    case 'drug':
      return [{ ...ROW_TYPES.drug, title: label }, dose ?? '', dose && unit];
    case 'intervention':
      if (isTourniquetEvent(event)) return [ROW_TYPES.tourniquet, ''];
      return [{ ...ROW_TYPES.intervention, title: label }, ''];
    case 'marker':
      return [ROW_TYPES.marker, detail ?? ''];
    case 'arrest': {
      if (code === ARREST_EVENTS.shock.code) return [ROW_TYPES.shock, dose ?? '', dose && unit];
      const rhythmName = getRhythmName(code);
      if (rhythmName) return [ROW_TYPES.rhythm, rhythmName];
      return ARREST_PLACEMENTS[code] ?? [ROW_TYPES.arrest, label];
    }
  }
}

/** Returns null for an entry that is drawn elsewhere on the chart. */
function getPlacement(entry: TimedEntry): Placement | null {
  switch (entry.kind) {
    case 'phase':
    case 'vitals':
      return null;
    case 'initialEvent':
      return INITIAL_EVENT_PLACEMENTS[entry.code];
    case 'event':
      return getEventPlacement(entry);
  }
}

/** A unit that all of the row's doses share moves to its title. Otherwise each dose keeps its own. */
function applyUnits(row: ChartRow): ChartRow {
  const units = new Set(row.marks.flatMap(({ unit }) => unit ?? []));
  if (units.size <= 1) return { ...row, title: joinParts([row.title, ...units], ', ') };
  const marks = row.marks.map((mark) => ({
    ...mark,
    text: joinParts([mark.text, mark.unit], ' '),
  }));
  return { ...row, marks };
}

/** An open period has no bar if a no-time entry may have closed it. */
function getTourniquetBars(job: Job, endMs: number): TimeRange[] {
  const hasUntimedOff = getEventsByCode(job, TOURNIQUET_OFF_CODE).some(({ time }) => !time);
  return getTourniquetPeriods(job)
    .filter(({ end }) => end || !hasUntimedOff)
    .map(({ start, end }) => ({ startMs: start.time.epochMs, endMs: end?.time.epochMs ?? endMs }));
}

/** Returns only rows that have something to draw. A period that is still open ends at `endMs`. */
export function buildChartRows(job: Job, entries: TimedEntry[], endMs: number): ChartRow[] {
  const rows = new Map<string, ChartRow & RowType>();
  const interventionTitles = new Set<string>();

  function getRow(type: RowType): ChartRow {
    const key = `${type.order} ${type.title}`;
    const row = rows.get(key) ?? { ...type, marks: [], bars: [] };
    rows.set(key, row);
    return row;
  }

  for (const entry of entries) {
    const placement = getPlacement(entry);
    if (!placement) continue;
    const [type, text, unit] = placement;
    const { epochMs } = entry.time;
    const isIntervention = type.order === ROW_TYPES.intervention.order;
    if (isIntervention && interventionTitles.size < MAX_INTERVENTION_ROW_COUNT)
      interventionTitles.add(type.title);
    if (isIntervention && !interventionTitles.has(type.title))
      getRow(ROW_TYPES.otherIntervention).marks.push({ epochMs, text: type.title });
    else getRow(type).marks.push({ epochMs, text, unit });
  }
  for (const bar of getTourniquetBars(job, endMs)) getRow(ROW_TYPES.tourniquet).bars.push(bar);
  for (const segment of getArrestSegments(job, endMs))
    if (segment.type === 'cpr') getRow(ROW_TYPES.cpr).bars.push(segment);

  return [...rows.values()].sort((a, b) => a.order - b.order).map(applyUnits);
}

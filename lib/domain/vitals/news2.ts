import type { Vitals } from './vitals';

const NEWS2_PARAMETERS = ['rr', 'spo2', 'onOxygen', 'sbp', 'pulse', 'acvpu', 'tempC'] as const;

export type News2Parameter = (typeof NEWS2_PARAMETERS)[number];
export type News2Band = 'green' | 'amber' | 'orange' | 'red';
export type News2Points = Record<News2Parameter, number | null>;

/** The fact about a job that decides whether its vitals are scored. */
export interface News2Patient {
  isUnder16OrPregnant: boolean;
}

interface News2Breakdown {
  /** While false, there are no points and no parameter is flagged, missing or unrecordable. */
  isApplicable: boolean;
  /** Null for a parameter that cannot be scored. */
  points: News2Points;
  /** The parameters that score 3, which are flagged at every total. */
  flagged: News2Parameter[];
  /** The parameters that were not taken. */
  missing: News2Parameter[];
  unrecordable: News2Parameter[];
}

export type News2Result = News2Breakdown &
  (
    | { isComplete: true; score: number; band: News2Band }
    | { isComplete: false; score?: undefined; band?: undefined }
  );

type ScoreTable = [inclusiveMaximum: number, points: number][];

// Thresholds from the Royal College of Physicians' NEWS2 chart (2017).
// prettier-ignore
const SCORE_TABLES = {
  rr: [[8, 3], [11, 1], [20, 0], [24, 2], [Infinity, 3]],
  spo2Scale1: [[91, 3], [93, 2], [95, 1], [Infinity, 0]],
  spo2Scale2Air: [[83, 3], [85, 2], [87, 1], [Infinity, 0]],
  spo2Scale2Oxygen: [[83, 3], [85, 2], [87, 1], [92, 0], [94, 1], [96, 2], [Infinity, 3]],
  sbp: [[90, 3], [100, 2], [110, 1], [219, 0], [Infinity, 3]],
  pulse: [[40, 3], [50, 1], [90, 0], [110, 1], [130, 2], [Infinity, 3]],
  tempC: [[35, 3], [36, 1], [38, 0], [39, 1], [Infinity, 2]],
} satisfies Record<string, ScoreTable>;

function isPresent<T>(value: T | null | undefined): value is T {
  return value !== null && value !== undefined;
}

function lookUpPoints(table: ScoreTable, value: number | null | undefined): number | null {
  if (!isPresent(value)) return null;
  return table.find(([inclusiveMaximum]) => value <= inclusiveMaximum)?.[1] ?? null;
}

function getSpo2Points({ spo2, scale2, onOxygen }: Partial<Vitals>): number | null {
  if (!scale2) return lookUpPoints(SCORE_TABLES.spo2Scale1, spo2);
  const airPoints = lookUpPoints(SCORE_TABLES.spo2Scale2Air, spo2);
  const oxygenPoints = lookUpPoints(SCORE_TABLES.spo2Scale2Oxygen, spo2);
  // Above 92% the Scale 2 points depend on `onOxygen`, so they are unknown without it.
  if (!isPresent(onOxygen)) return airPoints === oxygenPoints ? airPoints : null;
  return onOxygen ? oxygenPoints : airPoints;
}

function getPoints(vitals: Partial<Vitals>): News2Points {
  const oxygenPoints = vitals.onOxygen ? 2 : 0;
  const consciousnessPoints = vitals.acvpu === 'A' ? 0 : 3;
  return {
    rr: lookUpPoints(SCORE_TABLES.rr, vitals.rr),
    spo2: getSpo2Points(vitals),
    onOxygen: isPresent(vitals.onOxygen) ? oxygenPoints : null,
    sbp: lookUpPoints(SCORE_TABLES.sbp, vitals.sbp),
    pulse: lookUpPoints(SCORE_TABLES.pulse, vitals.pulse),
    acvpu: isPresent(vitals.acvpu) ? consciousnessPoints : null,
    tempC: lookUpPoints(SCORE_TABLES.tempC, vitals.tempC),
  };
}

function getBand(score: number, hasFlaggedParameter: boolean): News2Band {
  if (score >= 7) return 'red';
  if (score >= 5) return 'orange';
  return hasFlaggedParameter ? 'amber' : 'green';
}

const NOT_APPLICABLE_RESULT: News2Result = {
  isApplicable: false,
  isComplete: false,
  points: getPoints({}),
  flagged: [],
  missing: [],
  unrecordable: [],
};

/** `patient` is required, so that no caller can show a score in a job that must have none. */
export function calculateNews2(vitals: Vitals, patient: News2Patient): News2Result {
  if (patient.isUnder16OrPregnant) return NOT_APPLICABLE_RESULT;
  const points = getPoints(vitals);
  const absent = NEWS2_PARAMETERS.filter((parameter) => vitals[parameter] === null);
  const unrecordable = absent.filter((parameter) =>
    vitals.unrecordable.some((field) => field === parameter),
  );
  const breakdown = {
    isApplicable: true,
    points,
    flagged: NEWS2_PARAMETERS.filter((parameter) => points[parameter] === 3),
    missing: absent.filter((parameter) => !unrecordable.includes(parameter)),
    unrecordable,
  };
  if (absent.length > 0) return { ...breakdown, isComplete: false };
  const score = NEWS2_PARAMETERS.reduce((sum, parameter) => sum + (points[parameter] ?? 0), 0);
  return {
    ...breakdown,
    isComplete: true,
    score,
    band: getBand(score, breakdown.flagged.length > 0),
  };
}

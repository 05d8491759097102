import { joinParts } from '../text/text-format';
import { calculateNews2, type News2Parameter, type News2Result } from './news2';
import type { Vitals } from './vitals';

export const NEWS2_LIMITS = 'NEWS2 is not for under-16s or pregnancy.';

const PARAMETER_NAMES: Record<News2Parameter, string> = {
  rr: 'respiratory rate',
  spo2: 'SpO₂',
  onOxygen: 'air or oxygen',
  sbp: 'systolic pressure',
  pulse: 'pulse',
  acvpu: 'consciousness',
  tempC: 'temperature',
};

export function formatParameterNames(parameters: News2Parameter[]): string {
  return parameters.map((parameter) => PARAMETER_NAMES[parameter]).join(', ');
}

export function formatSpo2Scale({ scale2 }: Vitals): string {
  return scale2 ? 'Scale 2' : 'Scale 1';
}

function formatBloodPressure({ sbp, dbp }: Vitals): string | null {
  if (sbp === null) return dbp === null ? null : `diastolic ${dbp}`;
  return dbp === null ? `systolic ${sbp}` : `BP ${sbp}/${dbp}`;
}

/** Returns, for example, `RR 22, SpO₂ 95% on air, BP 105/68, pulse 115, 38.5 °C, ACVPU A`. */
export function formatVitals(vitals: Vitals): string {
  const { rr, spo2, onOxygen, pulse, tempC, acvpu } = vitals;
  const oxygenation = joinParts(
    [spo2 !== null && `SpO₂ ${spo2}%`, onOxygen !== null && (onOxygen ? 'on oxygen' : 'on air')],
    ' ',
  );
  return joinParts(
    [
      rr !== null && `RR ${rr}`,
      oxygenation,
      formatBloodPressure(vitals),
      pulse !== null && `pulse ${pulse}`,
      tempC !== null && `${tempC.toFixed(1)} °C`,
      acvpu && `ACVPU ${acvpu}`,
    ],
    ', ',
  );
}

/** Returns, for example, `NEWS2: 7 · red` or `Missing: temperature`. */
export function formatNews2Result(result: News2Result): string {
  return result.isComplete
    ? `NEWS2: ${result.score} · ${result.band}`
    : `Missing: ${formatParameterNames(result.missing)}`;
}

/** Returns, for example, `3 points for pulse`, or null if no parameter scores 3. */
export function formatNews2Flag({ flagged }: News2Result): string | null {
  return flagged.length > 0 ? `3 points for ${formatParameterNames(flagged)}` : null;
}

/** Returns, for example, `NEWS2: 7 · red · Scale 1` or `No NEWS2 · Missing: temperature · Scale 1`. */
export function formatNews2(vitals: Vitals): string {
  const result = calculateNews2(vitals);
  return joinParts([
    !result.isComplete && 'No NEWS2',
    formatNews2Result(result),
    formatSpo2Scale(vitals),
    formatNews2Flag(result),
  ]);
}

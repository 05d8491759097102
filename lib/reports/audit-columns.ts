import type { CsvRow } from './csv';
import { JOB_COLUMNS, JOB_NAME_COLUMNS } from './csv-cells';

const MAIN_TIME_NAMES = [
  'activation',
  'mobile',
  'on_scene',
  'at_patient',
  'leaving_scene',
  'hospital_arrival',
  'job_end',
  'first_adrenaline',
  'phea_induction',
  'first_txa',
  'first_blood_product',
] as const;
const OTHER_TIME_NAMES = ['incident', 'emergency_call', 'first_shock', 'first_rosc'] as const;

/** Users build their own sheets on these names and this order. See docs/exports.md. */
export const AUDIT_COLUMNS = [
  ...JOB_COLUMNS,
  ...MAIN_TIME_NAMES.map((name) => `${name}_time` as const),
  'activation_to_on_scene_seconds',
  'at_patient_to_phea_seconds',
  'time_since_call_seconds',
  'scene_seconds',
  'patient_contact_seconds',
  'total_seconds',
  'no_flow_seconds',
  'low_flow_seconds',
  'down_time_seconds',
  'total_in_arrest_seconds',
  'initial_rhythm',
  'shock_count',
  'first_adrenaline_type',
  'adrenaline_count',
  'phea_induction_count',
  'txa_count',
  'blood_product_count',
  'first_news2_score',
  'first_news2_band',
  'first_news2_scale',
  'last_news2_score',
  'last_news2_band',
  'last_news2_scale',
  'correction_count',
  'remarks',
  ...MAIN_TIME_NAMES.map((name) => `${name}_utc_offset_minutes` as const),
  ...JOB_NAME_COLUMNS,
  'not_conveyed_reason',
  'incident_time',
  'emergency_call_time',
  'call_to_phea_seconds',
  'incident_to_txa_seconds',
  'intubation_attempt_count',
  'first_gcs_total',
  'systolic_before_phea',
  'lowest_systolic_after_phea',
  'first_etco2_after_phea_kpa',
  'tourniquet_seconds',
  'arrest_witnessed',
  'bystander_cpr',
  'first_shock_time',
  'call_to_first_shock_seconds',
  'first_rosc_time',
  ...OTHER_TIME_NAMES.map((name) => `${name}_utc_offset_minutes` as const),
] as const;

export type AuditTimeName = (typeof MAIN_TIME_NAMES | typeof OTHER_TIME_NAMES)[number];
export type AuditColumn = (typeof AUDIT_COLUMNS)[number];
export type AuditRow = CsvRow<AuditColumn>;

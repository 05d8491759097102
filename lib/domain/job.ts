import type { Timestamp } from './timestamp';

export const PHASES = [
  'activation',
  'mobile',
  'onScene',
  'atPatient',
  'leavingScene',
  'hospitalArrival',
] as const;
export const OUTCOMES = ['handover', 'standDown', 'lifeExtinct'] as const;
export const EVENT_CATEGORIES = ['drug', 'intervention', 'arrest', 'marker'] as const;
export const ROUTES = ['IV', 'IO', 'IM', 'IN', 'other'] as const;
export const ACVPU_LEVELS = ['A', 'C', 'V', 'P', 'U'] as const;
export const ATMIST_SECTIONS = ['A', 'T', 'M', 'I', 'S', 'T2'] as const;
export const INITIAL_EVENT_CODES = [
  'arrestTime',
  'witnessed',
  'bystanderCpr',
  'bystanderAed',
] as const;
export const INITIAL_EVENT_ANSWERS = ['yes', 'no', 'bystander', 'crew', 'unknown'] as const;
export const CORRECTION_TYPES = ['edited', 'removed', 'undone', 'restored', 'superseded'] as const;

export type Phase = (typeof PHASES)[number];
export type Outcome = (typeof OUTCOMES)[number];
export type EventCategory = (typeof EVENT_CATEGORIES)[number];
type Route = (typeof ROUTES)[number];
export type Acvpu = (typeof ACVPU_LEVELS)[number];
export type AtmistSection = (typeof ATMIST_SECTIONS)[number];
export type InitialEventCode = (typeof INITIAL_EVENT_CODES)[number];
export type InitialEventAnswer = (typeof INITIAL_EVENT_ANSWERS)[number];
export type CorrectionType = (typeof CORRECTION_TYPES)[number];

export interface KnownTime {
  timeMode: 'now' | 'chosen';
  time: Timestamp;
}

/** When an entry happened, and how the user supplied that time. */
export type EntryTime = KnownTime | { timeMode: 'none'; time: null };

interface EntryMetadata {
  id: string;
  enteredAt: Timestamp;
  source: 'phone' | 'watch';
  /** True for a watch entry that reached the phone after the job had ended. */
  isReceivedLate: boolean;
}

export interface EventDetails {
  category: EventCategory;
  code: string;
  /** A copy of the catalogue label, so later catalogue changes do not alter the job. */
  label: string;
  detail: string | null;
  /** A decimal in canonical form, such as `0.5`. */
  dose: string | null;
  unit: string | null;
  route: Route | null;
}

export interface Vitals {
  rr: number | null;
  spo2: number | null;
  scale2: boolean;
  onOxygen: boolean | null;
  sbp: number | null;
  dbp: number | null;
  pulse: number | null;
  tempC: number | null;
  acvpu: Acvpu | null;
}

export type PhaseContent = KnownTime & { kind: 'phase'; phase: Phase };
type EventContent = EntryTime & EventDetails & { kind: 'event' };
type VitalsContent = KnownTime & Vitals & { kind: 'vitals'; isInHandover: boolean };
export type InitialEventContent = EntryTime & {
  kind: 'initialEvent';
  code: InitialEventCode;
  /** Null for `arrestTime`, which has a time and no answer. */
  answer: InitialEventAnswer | null;
};

/** The part of an entry that the user supplies. */
export type EntryContent = PhaseContent | EventContent | VitalsContent | InitialEventContent;

export type PhaseStamp = PhaseContent & EntryMetadata;
export type JobEvent = EventContent & EntryMetadata;
export type VitalSnapshot = VitalsContent & EntryMetadata;
export type InitialEvent = InitialEventContent & EntryMetadata;
export type Entry = PhaseStamp | JobEvent | VitalSnapshot | InitialEvent;

export interface JobEnd {
  outcome: Outcome;
  endedAt: Timestamp;
}

export interface EntryCorrection {
  kind: 'entry';
  /** `superseded` marks the unused value of a phase stamped on both phone and watch. */
  type: CorrectionType;
  correctedAt: Timestamp;
  /** For `restored`, the restored entry. */
  oldValue: Entry;
  /** Null if the entry was removed from the job. */
  newValue: Entry | null;
}

interface JobEndCorrection {
  kind: 'jobEnd';
  correctedAt: Timestamp;
  oldValue: JobEnd;
  newValue: JobEnd;
}

export type Correction = EntryCorrection | JobEndCorrection;

/** Note text with a copy of its heading, so later heading changes do not alter the job. */
export interface NoteEntry {
  headingId: string;
  title: string;
  atmistSection: AtmistSection | null;
  isRequired: boolean;
  text: string;
}

interface JobRecord {
  id: string;
  createdAt: Timestamp;
  isSimulation: boolean;
  /** In entry order. A job has at most one entry per phase and per initial event code. */
  entries: Entry[];
  corrections: Correction[];
  notes: NoteEntry[];
  /** Watch event ids already applied or cancelled, so a redelivery changes nothing. */
  watchEventIds: string[];
}

export type ActiveJob = JobRecord & { status: 'active'; outcome: null; endedAt: null };
export type CompletedJob = JobRecord & JobEnd & { status: 'completed' };
export type Job = ActiveJob | CompletedJob;

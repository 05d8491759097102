import type { Timestamp } from '@/lib/domain/time/timestamp';
import type { News2Band } from '@/lib/domain/vitals/news2';

export interface ReportLine {
  /** A clock time or a name that leads the line. */
  label?: string;
  /** May contain newlines. */
  text: string;
  /** For a figure: its text at a later time, so that the screen can keep a running one current. */
  getLiveText?: (now: Timestamp) => string;
  /** Secondary text, such as `running` or `corrected`. */
  remark?: string;
  news2?: { text: string; band: News2Band | undefined };
}

export interface ReportSection {
  title: string;
  /** The ATMIST letter, in a handover. */
  letter?: string;
  /** `times` lines are labelled with a clock time, and `fields` lines with a name. */
  layout: 'times' | 'fields';
  lines: ReportLine[];
}

/** The one source of what the screen shows, the share sheet receives and the printer prints. */
export interface ReportDocument {
  title: string;
  headerLines: string[];
  isSimulation: boolean;
  sections: ReportSection[];
}

export const NOT_RECORDED = 'Not recorded';
export const SIMULATION_BANNER = 'SIMULATION - NOT A REAL PATIENT';

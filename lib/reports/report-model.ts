import type { Timestamp } from '@/lib/domain/time/timestamp';
import type { News2Band } from '@/lib/domain/vitals/news2';

/** A set of vitals as a row of its section's table. Plain text uses the line's own text. */
export interface ReportTableRow {
  /** One for each of the section's `columns`. */
  cells: string[];
  /** The readings that have no column. */
  otherText: string;
}

export interface ReportNews2 {
  text: string;
  band: News2Band | undefined;
  /** `text` in two parts, for where there is little room. `score` is null without one. */
  score: string | null;
  qualifiers: string;
}

export interface ReportLine {
  /** A clock time or a name that leads the line. */
  label?: string;
  /** The title of a note's heading. */
  heading?: string;
  /** May contain newlines. */
  text?: string;
  /** An emphasised value after `text`, such as a total or a duration. */
  figure?: string;
  /** Returns `figure` at a later time, so that the screen can keep a running one current. */
  getLiveFigure?: (now: Timestamp) => string;
  /** Secondary text, such as `running` or `corrected`. */
  remark?: string;
  /** Ends the line, as in `last 14:59`. */
  time?: string;
  /** The entries that the line sums up. Only plain text has room for them. */
  details?: string[];
  news2?: ReportNews2;
  tableRow?: ReportTableRow;
}

export interface ReportSection {
  title: string;
  /** The ATMIST letter, in a handover. */
  letter?: string;
  /** `times` lines are labelled with a clock time, and `fields` lines with a name. */
  layout: 'times' | 'fields';
  lines: ReportLine[];
  /** The headings of the table that the lines with a `tableRow` form. */
  columns?: string[];
}

/** The one source of what the screen shows, the share sheet receives and the printer prints. */
export interface ReportDocument {
  title: string;
  headerLines: string[];
  isSimulation: boolean;
  sections: ReportSection[];
}

export interface HandoverDocument extends ReportDocument {
  /** What `headerLines` say, shortened to one row of the screen. */
  caption: { name: string; status: string; eta: string | null };
}

export const NOT_RECORDED = 'Not recorded';
export const OTHER_OBSERVATIONS_TITLE = 'Other observations';
export const SIMULATION_BANNER = 'SIMULATION - NOT A REAL PATIENT';

import { CARDIAC_ARREST_SECTION } from './content/cardiac-arrest';
import { DATA_GOVERNANCE_SECTION } from './content/data-governance';
import { DRUGS_AND_INTERVENTIONS_SECTION } from './content/drugs-and-interventions';
import type { GuideSection } from './content/guide-section';
import { JOBS_AND_AUDIT_SECTION } from './content/jobs-and-audit';
import { MARKS_AND_CORRECTIONS_SECTION } from './content/marks-and-corrections';
import { NOTES_AND_HANDOVER_SECTION } from './content/notes-and-handover';
import { ON_SCENE_ALERT_SECTION } from './content/on-scene-alert';
import { PHASES_AND_TIMINGS_SECTION } from './content/phases-and-timings';
import { PRINTERS_SECTION } from './content/printers';
import { REPORTS_AND_EXPORTS_SECTION } from './content/reports-and-exports';
import { SETTINGS_SECTION } from './content/settings';
import { SIMULATION_AND_DEBRIEF_SECTION } from './content/simulation-and-debrief';
import { STARTING_AND_ENDING_A_JOB_SECTION } from './content/starting-and-ending-a-job';
import { VITALS_AND_NEWS2_SECTION } from './content/vitals-and-news2';
import { WATCH_SECTION } from './content/watch';
import { WHAT_NOT_TO_RECORD_SECTION } from './content/what-not-to-record';

export const GUIDE_SECTIONS: GuideSection[] = [
  STARTING_AND_ENDING_A_JOB_SECTION,
  PHASES_AND_TIMINGS_SECTION,
  MARKS_AND_CORRECTIONS_SECTION,
  DRUGS_AND_INTERVENTIONS_SECTION,
  CARDIAC_ARREST_SECTION,
  VITALS_AND_NEWS2_SECTION,
  NOTES_AND_HANDOVER_SECTION,
  REPORTS_AND_EXPORTS_SECTION,
  JOBS_AND_AUDIT_SECTION,
  SIMULATION_AND_DEBRIEF_SECTION,
  ON_SCENE_ALERT_SECTION,
  PRINTERS_SECTION,
  WATCH_SECTION,
  SETTINGS_SECTION,
  DATA_GOVERNANCE_SECTION,
  WHAT_NOT_TO_RECORD_SECTION,
];

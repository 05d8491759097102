import type { GuideSection } from './guide-section';

export const REPORT_SECTIONS: GuideSection[] = [
  {
    title: 'Reports and exports',
    summary: 'Share text, spreadsheets and archives',
    icon: 'file-document-outline',
    topics: [
      {
        heading: 'The report',
        text: 'Tap Report during a job, or open a job from Jobs. Report has the timings, events, vitals, notes, corrections and definitions. Handover and Timeline are beside it.',
      },
      {
        heading: 'Share text',
        text: 'It passes the report or handover to another app as plain text. Export spreadsheet shares the job as a CSV file that opens in Excel. Print sends the report or handover to your printer.',
      },
      {
        heading: 'Several jobs at once',
        text: 'On Jobs, tap Select, tick the jobs and tap Export. Text is the full reports in one file. Spreadsheet is one table. Archive is a zip with a report and a table for each job. One export holds up to 10,000 jobs. Keep the app open until it finishes.',
      },
      {
        heading: 'Reading a spreadsheet',
        text: 'Durations are in seconds. A value that is not known is blank, never 0. Text that Excel would turn into a formula or a date starts with an apostrophe.',
      },
    ],
  },
  {
    title: 'Jobs and audit',
    summary: 'Find, delete and review completed jobs',
    icon: 'chart-box-outline',
    topics: [
      {
        heading: 'The job list',
        text: 'Jobs lists completed jobs, newest first. A green stripe means that at patient was stamped, and a grey one that the patient was not reached. Filter with All, Handover, Stand down or Life extinct.',
      },
      {
        heading: 'Deleting jobs',
        text: 'Tap Select, tick the jobs and tap Delete. Select all takes only the jobs in the current filter. Deleting cannot be undone, so export first if you need a copy.',
      },
      {
        heading: 'Audit',
        text: 'Tap Audit on Jobs for a month, quarter, year or all time. It shows jobs by outcome, activation to on scene, scene time, at patient to PHEA induction, and counts of drugs and interventions.',
      },
      {
        heading: 'How audit figures are calculated',
        text: 'Each time is a median with its interquartile range (IQR). A job with a missing or out-of-order time is left out of that figure, and the number left out is shown. Counts include entries with no time, and not removed ones.',
      },
      {
        heading: 'Export audit sheet',
        text: 'It shares a spreadsheet with one row for each job in the period.',
      },
    ],
  },
  {
    title: 'Simulation and debrief',
    summary: 'Training jobs and the timeline',
    icon: 'school-outline',
    tone: 'simulation',
    topics: [
      {
        heading: 'Running a simulation',
        text: 'Switch on Simulation before you tap Start Job. Everything works as in a real job. The switch goes off again for the next job.',
      },
      {
        heading: 'It is always marked',
        text: 'A simulation is labelled on its screens, reports, printouts, file names and spreadsheet rows. Audit leaves simulations out, unless you switch on Simulations only.',
      },
      {
        heading: 'Timeline',
        text: 'For a debrief, open the report and tap Timeline. It draws the phases, CPR periods and entries to scale, with Zoom in, Zoom out, Earlier and Later. The list gives each entry a T+ time from activation, on scene or the arrest.',
      },
      {
        heading: 'Debrief notes',
        text: 'The Debrief heading in Notes is not mapped to ATMIST unless you map it, so it appears in the full report and not in the handover.',
      },
    ],
  },
];

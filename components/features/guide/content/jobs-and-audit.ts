import type { GuideSection } from './guide-section';

export const JOBS_AND_AUDIT_SECTION: GuideSection = {
  title: 'Jobs and audit',
  summary: 'Find, delete and review completed jobs',
  icon: 'chart-box-outline',
  topics: [
    {
      heading: 'The job list',
      text: 'Jobs lists completed jobs, newest first, with the complaint and key events. A green stripe means that at patient was stamped, and a grey one that the patient was not reached.',
    },
    {
      heading: 'Finding a job',
      text: 'Type words from a drug, event, note, reference or call sign, in any order. The start of a word is enough. Tap Month to go to a month, or an outcome to see only those jobs. Call sign appears once the jobs have more than one, such as after importing a colleague’s.',
    },
    {
      heading: 'Selecting and deleting jobs',
      text: 'Tap Select, tick the jobs, then Delete, Compare, Back up or Export. Select all takes exactly the jobs that the search and filters show. A ticked job stays ticked when you search again, and the header says how many are not shown. Deleting cannot be undone.',
    },
    {
      heading: 'Audit',
      text: 'Tap Audit on Jobs for a month, quarter, year or all time. It shows jobs by outcome, arrests with ROSC, counts of drugs and interventions, and times such as scene time, 999 call to PHEA, incident to TXA and 999 call to first shock. Choose a call sign to audit one crew. Tap a figure to list its jobs.',
    },
    {
      heading: 'How audit figures are calculated',
      text: 'Each time is a median with, from four jobs, its interquartile range (IQR). A job with a missing or out-of-order time is left out of that figure, and the number left out is shown. Counts include entries with no time, and not removed ones. A renamed drug is counted under the name that each job recorded.',
    },
    {
      heading: 'Export audit sheet',
      text: 'It shares a spreadsheet with one row for each job in the period.',
    },
  ],
};

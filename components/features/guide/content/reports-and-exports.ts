import type { GuideSection } from './guide-section';

export const REPORTS_AND_EXPORTS_SECTION: GuideSection = {
  title: 'Reports and exports',
  summary: 'Share text, spreadsheets and archives',
  icon: 'file-document-outline',
  topics: [
    {
      heading: 'The report',
      text: 'Tap Report during a job, or open a job from Jobs. Report opens with the times and each drug’s total, for the patient record and the controlled-drug register. The events, vitals, notes, corrections and definitions follow. Handover and Timeline are beside it.',
    },
    {
      heading: 'Share text',
      text: 'It passes the report or handover to another app as plain text. Spreadsheet shares the job as a CSV file that opens in Excel. Print sends the report or handover to your printer.',
    },
    {
      heading: 'Several jobs at once',
      text: 'On Jobs, tap Select, tick the jobs and tap Export. Text is the full reports in one file. Spreadsheet is one table. Archive is a zip with a report and a table for each job. One export holds up to 10,000 jobs. Keep the app open until it finishes. The app deletes its own copy of the file after 15 minutes.',
    },
    {
      heading: 'Reading a spreadsheet',
      text: 'Durations are in seconds. A value that is not known is blank, never 0. Text that Excel would turn into a formula or a date starts with an apostrophe.',
    },
  ],
};

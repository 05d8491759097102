import type { GuideSection } from './guide-section';

export const MARKS_AND_CORRECTIONS_SECTION: GuideSection = {
  title: 'Marks and corrections',
  summary: 'Mark, Undo and the event log',
  icon: 'flag',
  tone: 'warning',
  topics: [
    {
      heading: 'Mark',
      text: 'When your hands are full, Mark records the time with one tap. Later, open the marker in the event log and tap Choose what it was, or type a label. It keeps its time.',
    },
    {
      heading: 'Was it saved?',
      text: 'The last-entry bar names your latest entry and says Saved once it is stored. Undo takes that entry back. A second tap on the same button within about half a second is ignored.',
    },
    {
      heading: 'The event log',
      text: 'Tap the last-entry bar or the last five events to see every entry in time order. Tap an entry to change it or Remove it. A removed entry leaves every count and figure, and can be restored from Removed entries.',
    },
    {
      heading: 'After the job',
      text: 'Open the job from Jobs and tap Correct to add or change entries. Job end changes the outcome or the end time, for a job that was left running.',
    },
    {
      heading: 'Corrections are kept',
      text: 'The job keeps the old value, the new value and the time of each correction. The full report and the spreadsheet list them; the handover does not. Earlier wording of a note is not kept.',
    },
  ],
};

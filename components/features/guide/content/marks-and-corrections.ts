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
      text: 'The last-action bar names what you did last and says Saved once it is stored. It also warns when a phase is out of order. A second tap on the same button within about half a second is ignored.',
    },
    {
      heading: 'If something goes wrong',
      text: 'A red message appears above the screen and covers nothing. During a job it stays until you touch it, which only dismisses it.',
    },
    {
      heading: 'Undo',
      text: 'Undo reverses the action that the bar names: an addition, edit, clear, removal or restoration. Tap it again to reverse the one before, up to 100. In a completed job it reaches only what you have done since you tapped Correct.',
    },
    {
      heading: 'The event log',
      text: 'Tap the last-action bar to see every entry in time order, with that one outlined. Tap an entry to change it or Remove it. A removed entry leaves every count and figure, and can be restored from Removed entries.',
    },
    {
      heading: 'After the job',
      text: 'Open the job from Jobs and tap Correct to add or change entries. Anything you add is listed as a correction and tagged “entered afterwards”. Job end changes the outcome or the end time.',
    },
    {
      heading: 'Corrections are kept',
      text: 'The job keeps the old value, the new value and the time of each correction. The full report and the spreadsheet list them; the handover does not. Earlier wording of a note or reference is not kept. Filling in a marker, dose or energy during the job does not tag the entry “corrected”.',
    },
    {
      heading: 'Erase text',
      text: 'To take out a name typed by mistake, open the event log and tap Erase text, on the entry or beside one of its corrections. The text becomes “text erased” in that entry and its corrections. Repeat it for each entry that has the name. If unreadable data also holds it, you are told and can delete that data. It cannot be undone, and Undo goes back no further.',
    },
  ],
};

import type { GuideSection } from './guide-section';

export const WHAT_NOT_TO_RECORD_SECTION: GuideSection = {
  title: 'What not to record',
  summary: 'No identifiers, and no clinical guidance',
  icon: 'account-cancel-outline',
  tone: 'danger',
  topics: [
    {
      heading: 'No names or other identifiers',
      text: 'Do not enter a patient’s name, date of birth, address, phone number, NHS or hospital number, or a vehicle registration or incident number. Do not name relatives, bystanders or colleagues. Write an age, not a date of birth.',
    },
    {
      heading: 'Free text is not checked',
      text: 'Notes, references, details and marker labels are stored and shared exactly as typed. Clearing a note or reference removes its text. A detail or label that you edit stays in the job’s corrections until you tap Erase text in the event log.',
    },
    {
      heading: 'Still confidential',
      text: 'A date, a time and an unusual injury can identify someone without a name. Treat every report, export and printout as confidential.',
    },
    {
      heading: 'No clinical guidance',
      text: 'SceneStamp records what you enter and calculates from it. It suggests no drug, dose or treatment, and never says that one is due. Every figure remains subject to your clinical judgement.',
    },
    {
      heading: 'Not the patient record',
      text: 'SceneStamp supports your service’s patient record and does not replace it. Check a report before you rely on it or pass it on.',
    },
  ],
};

import type { GuideSection } from './guide-section';

export const NOTES_AND_HANDOVER_SECTION: GuideSection = {
  title: 'Notes and handover',
  summary: 'Your headings and the ATMIST preview',
  icon: 'note-text-outline',
  topics: [
    {
      heading: 'Writing notes',
      text: 'Notes has one field for each of your headings, and saves as you type. A field holds 10,000 characters. Leave out names and other identifiers.',
    },
    {
      heading: 'Handover',
      text: 'Tap Handover on Notes for an ATMIST summary to read aloud: Age, Time, Mechanism, Injuries, Signs and Treatment. It also opens when you end a job as Hospital handover.',
    },
    {
      heading: 'ETA',
      text: 'For the pre-alert call, tap ETA and then the minutes to hospital. It stands at the top with your call sign until hospital arrival.',
    },
    {
      heading: 'What goes where',
      text: 'Each note goes to the section that its heading is mapped to, with its title unless the section says the same. Time adds the incident, the 999 call and an arrest. Signs adds the first and latest vitals, and the last value of any reading that the latest set lacks. The other sets follow Treatment. An empty section reads “Not recorded”.',
    },
    {
      heading: 'Treatment and totals',
      text: 'Each drug, intervention and labelled marker has one line, with its total, count and last time. Doses are added up for each unit and route, and never converted. “At least” means that a dose was not entered. The shared and printed handover also list each dose.',
    },
    {
      heading: 'What is left out',
      text: 'Unlabelled markers, corrections and notes under an unmapped heading, such as Debrief, are in the full report but not the handover. A notice says if the job is not saved, or if the watch may hold more entries.',
    },
  ],
};

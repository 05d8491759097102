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
      heading: 'What goes where',
      text: 'Each note goes to the section that its heading is mapped to. Vitals are added to Signs. Drugs, interventions, arrest events and arrest figures are added to Treatment, in time order. An empty section reads “Not recorded”.',
    },
    {
      heading: 'What is left out',
      text: 'Markers, corrections and notes under an unmapped heading, such as Debrief, are in the full report but not the handover.',
    },
  ],
};

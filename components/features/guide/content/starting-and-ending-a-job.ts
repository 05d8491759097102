import type { GuideSection } from './guide-section';

export const STARTING_AND_ENDING_A_JOB_SECTION: GuideSection = {
  title: 'Starting and ending a job',
  summary: 'The Dashboard and the Job tab',
  icon: 'play-circle-outline',
  tone: 'success',
  topics: [
    {
      heading: 'Before a job',
      text: 'The Start of shift card on the Dashboard shows your printer, your watch and whether the on-scene alert will sound. Tap a row to check or fix it.',
    },
    {
      heading: 'Start Job',
      text: 'Start Job opens a job and stamps nothing. One job runs at a time. It carries on if you lock the phone, close the app or restart.',
    },
    {
      heading: 'The Dashboard',
      text: 'During a job it shows the current phase, the stopwatch, four calculated times and the last five events. Next phase stamps the phase after the furthest one you have stamped.',
    },
    {
      heading: 'The Job tab',
      text: 'It has six panes: Timings, Drugs, Interventions, Arrest, Vitals and Notes. On a small phone, slide the row sideways to reach them all. A tablet shows the Dashboard beside the pane.',
    },
    {
      heading: 'End job',
      text: 'Tap End job at the top of the Job tab, then choose Hospital handover, Stand down or Life extinct. You are told about missing required timings and notes, at patient not stamped, markers without a label, unsaved vitals, and an arrest with no ROSC or TOR. End job anyway ends it as it is.',
    },
    {
      heading: 'Started by accident',
      text: 'Tap End job, then “Started by accident? Discard”. The job and everything in it is deleted.',
    },
  ],
};

import type { GuideSection } from './guide-section';

export const STARTING_AND_ENDING_A_JOB_SECTION: GuideSection = {
  title: 'Starting and ending a job',
  summary: 'The Dashboard and the Job tab',
  icon: 'play-circle-outline',
  tone: 'success',
  topics: [
    {
      heading: 'Before a job',
      text: 'Start of shift, on the Dashboard, lists the printer and watch that you have set up, and any warning, such as an alert that will not sound when locked. Tap a row to check or fix it.',
    },
    {
      heading: 'Start Job',
      text: 'Start Job opens a job and stamps nothing. Cardiac arrest also stamps At patient and opens Arrest. One job runs at a time. It carries on if you lock the phone, close the app or restart.',
    },
    {
      heading: 'The Dashboard',
      text: 'During a job it shows the current phase, the stopwatch, four calculated times and the last five events. Tiles appear for the clocks that are running: since the 999 call, an arrest, a tourniquet and since the last vitals. Next phase stamps the phase after the furthest one you have stamped.',
    },
    {
      heading: 'The Job tab',
      text: 'It has six panes: Timings, Drugs, Interventions, Arrest, Vitals and Notes. On a small phone, slide the row sideways to reach them all. A tablet shows the Dashboard beside the pane.',
    },
    {
      heading: 'Reference and call sign',
      text: 'Tap Details in the event log, or Job details under End job, to give the job a reference, such as a scenario and team. Each job copies your call sign from Settings.',
    },
    {
      heading: 'End job',
      text: 'Tap End job at the top of the Job tab, then choose how it ended. Not conveyed asks for the reason, and Life extinct offers to record when it was recognised.',
    },
    {
      heading: 'What End job checks',
      text: 'It lists missing required timings and notes, at patient not stamped, markers without a label, an arrest with no ROSC or TOR, times that are out of order or in the future, unsaved input, watch entries to review and a watch that is out of range. End job anyway ends it as it is.',
    },
    {
      heading: 'Ended by mistake',
      text: 'Until you start another job, the Job tab offers “Ended by mistake? Resume”. The job carries on, and its ending is kept as a correction.',
    },
    {
      heading: 'Started by accident',
      text: 'Tap End job, then Discard. The job and everything in it is deleted.',
    },
  ],
};

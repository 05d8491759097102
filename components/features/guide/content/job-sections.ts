import type { GuideSection } from './guide-section';

export const JOB_SECTIONS: GuideSection[] = [
  {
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
  },
  {
    title: 'Phases and timings',
    summary: 'Stamps, the stopwatch and calculated times',
    icon: 'timer-outline',
    tone: 'success',
    topics: [
      {
        heading: 'Stamping a phase',
        text: 'The phases are activation, mobile, on scene, at patient, leaving scene and hospital arrival. On Timings, tap a row to stamp it now. Hold a row to choose its time. Tapping a stamped row never overwrites it: it opens the time so that you can change or Clear it.',
      },
      {
        heading: 'Out of order',
        text: 'A phase that is earlier than the one before it is saved, with a warning. A duration that would be negative reads “Check times”.',
      },
      {
        heading: 'The stopwatch',
        text: 'It runs from on scene until leaving scene or the end of the job. Before on scene it shows the time since the call.',
      },
      {
        heading: 'Time since call',
        text: 'From activation to now. It stops at hospital arrival or, without one, at the end of the job.',
      },
      {
        heading: 'Scene time',
        text: 'From on scene to leaving scene.',
      },
      {
        heading: 'Patient contact',
        text: 'From at patient to hospital arrival or, without one, to the end of the job.',
      },
      {
        heading: 'Total job time',
        text: 'From activation to the end of the job. Any figure that lacks a time shows a dash and says what it needs.',
      },
      {
        heading: 'Midnight and clock changes',
        text: 'Times are 24-hour and come from this device’s clock. A job that crosses midnight shows dates. Durations stay right when the clocks change.',
      },
    ],
  },
  {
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
  },
];

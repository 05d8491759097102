import type { GuideSection } from './guide-section';

export const PHASES_AND_TIMINGS_SECTION: GuideSection = {
  title: 'Phases and timings',
  summary: 'Stamps, the stopwatch and calculated times',
  keywords: ['calculated', 'definition'],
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
};

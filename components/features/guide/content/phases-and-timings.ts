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
      heading: 'Incident and 999 call',
      text: 'Both are optional, at the top of Timings. Tap one to choose its time. Next phase skips them.',
    },
    {
      heading: 'Changing a time',
      text: 'The hour and minute that you pick stay nearest to the time that you are changing, in the time zone where it was recorded. Save names the day if the day changes.',
    },
    {
      heading: 'Out of order',
      text: 'A phase that is earlier than the one before it is saved, with a warning. A duration that would be negative reads “Check times”. A time that you chose counts to the minute, so under a minute out of order is treated as equal.',
    },
    {
      heading: 'The stopwatch',
      text: 'It runs from on scene until leaving scene or, without that, hospital arrival or the end of the job, and then turns grey. The Job tab also shows how long ago you left. Before on scene it shows the time since activation or since your first entry.',
    },
    {
      heading: 'Time since call',
      text: 'From activation to now. It stops at hospital arrival or, without one, at the end of the job. Once you record the 999 call it is labelled Since activation, and Since 999 call appears beside it.',
    },
    {
      heading: 'Scene time',
      text: 'From on scene to leaving scene.',
    },
    {
      heading: 'Patient contact',
      text: 'From at patient to hospital arrival or, without one, to the end of the job. For a patient not conveyed it ends at leaving scene.',
    },
    {
      heading: 'Total job time',
      text: 'From activation to the end of the job. Any figure that lacks a time shows a dash and says what it needs.',
    },
    {
      heading: 'Tourniquet time',
      text: 'The total time for which at least one tourniquet is on. Log Tourniquet off for each one that you put on. Without a final off, a completed job reads “still on”.',
    },
    {
      heading: 'Midnight and clock changes',
      text: 'Times are 24-hour and come from this device’s clock. A job that crosses midnight shows dates. Durations stay right when the clocks change.',
    },
    {
      heading: 'If this device’s clock is set back',
      text: 'The report says when and by how much, and a figure that spans the change reads “Check times”. Correct the wrong time, or tap “The clock was changed” in Timings and then Times are right.',
    },
  ],
};

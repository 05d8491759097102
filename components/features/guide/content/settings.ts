import type { GuideSection } from './guide-section';

export const SETTINGS_SECTION: GuideSection = {
  title: 'Settings',
  summary: 'Fit the app to your service',
  icon: 'cog',
  topics: [
    {
      heading: 'Appearance',
      text: 'Choose Light or Dark, or System to follow the device. Text follows the device’s text size.',
    },
    {
      heading: 'Call sign',
      text: 'Each new job takes a copy, which appears on its handover and exports.',
    },
    {
      heading: 'Keep screen awake',
      text: 'It stops the screen from locking by itself while a job is running.',
    },
    {
      heading: 'Confirmation prompts',
      text: 'When on, End job, TOR and clearing a phase ask first. Deleting or discarding a job, and ending one that has a warning, always ask.',
    },
    {
      heading: 'Required timings',
      text: 'Choose the phases that End job should point out if they are not stamped.',
    },
    {
      heading: 'Note headings',
      text: 'Tap Add heading, or tap a heading to rename it, make it Required or Delete it. The arrows reorder; hold one to go to the top or bottom. A running job follows your changes, and keeps any text under a deleted heading.',
    },
    {
      heading: 'ATMIST mapping',
      text: 'Send each heading to Age, Time, Mechanism, Injuries, Signs or Treatment. None keeps it out of the handover.',
    },
    {
      heading: 'Drugs and interventions',
      text: 'Tap Add drug or Add intervention, or tap an item to Hide it or change its unit or group. In Arrest also gives a drug a button on Arrest. Hidden items are at the end of the list, where you can Show them again. Only items that you added can be renamed.',
    },
    {
      heading: 'Changing the lists during a job',
      text: 'Buttons never move during a job. You can change a unit, and add or show an item: it goes last, a drug with In Arrest off and an intervention under Other. Hiding and reordering wait until the job has ended.',
    },
    {
      heading: 'Settings never change a completed job',
      text: 'Each job keeps the names, units, headings and mapping that it was recorded with.',
    },
  ],
};

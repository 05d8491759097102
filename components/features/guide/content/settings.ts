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
      text: 'Tap Add heading, or tap a heading to rename it, make it Required or Delete it. To move one, tap its double arrow, then use the arrows below the list; hold an arrow to go to the top or bottom. A running job follows your changes, and keeps any text under a deleted heading.',
    },
    {
      heading: 'ATMIST mapping',
      text: 'Send each heading to Age, Time, Mechanism, Injuries, Signs or Treatment. None keeps it out of the handover.',
    },
    {
      heading: 'Drugs and interventions',
      text: 'Open a group or search, then tap an item to Hide it or change its group. A drug also has a unit, a colour, Pin to Common, and In Arrest for a button on Arrest. Select hides or shows several at once. Hidden items are at the end of their group, and keep their settings. Only items that you added can be renamed.',
    },
    {
      heading: 'Induction drugs',
      text: 'Tick up to six drugs for the PHEA induction sheet, in the order that you want them.',
    },
    {
      heading: 'Service setup',
      text: 'Share setup makes a file of your drugs, interventions, induction drugs, headings, ATMIST mapping, required timings and alert interval. Import file shows what will change before it does. Items that the file lacks are hidden. Jobs, printers and personal settings are not touched, and you import between jobs.',
    },
    {
      heading: 'Changing the lists during a job',
      text: 'You can change a unit, and add or show an item, which goes last in its group, after Other. Hiding and reordering wait until the job has ended, so that no button moves.',
    },
    {
      heading: 'Settings never change a completed job',
      text: 'Each job keeps the names, units, headings and mapping that it was recorded with.',
    },
  ],
};

import type { GuideSection } from './guide-section';

export const DEVICE_SECTIONS: GuideSection[] = [
  {
    title: 'On-scene alert',
    summary: 'A sound at your interval, also when locked',
    icon: 'bell-ring',
    tone: 'warning',
    topics: [
      {
        heading: 'When it sounds',
        text: 'It sounds at every multiple of your interval after on scene, until leaving scene or the end of the job. It tells you only how long you have been on scene.',
      },
      {
        heading: 'Setting the interval',
        text: 'In Settings, tap On-scene alert. Choose Off, one of the intervals shown, or Other interval for anything from 5 to 120 minutes. Play the sound lets you check the volume.',
      },
      {
        heading: 'With the app on screen',
        text: 'It plays at media volume, even in silent mode, with a vibration and a message.',
      },
      {
        heading: 'With the phone locked',
        text: 'It arrives as a notification, which shows nothing clinical. Silent mode and Do Not Disturb can mute it. Android also shows the stopwatch in a notification.',
      },
      {
        heading: 'Allowing it',
        text: 'Before your first job, tap Allow notifications on the On-scene alert page. On Android you may also need Allow alarms. The app never asks during a job. The Start of shift card says if the alert will not sound when locked.',
      },
    ],
  },
  {
    title: 'Printers',
    summary: 'Set-up, the shift check and printing',
    icon: 'printer',
    topics: [
      {
        heading: 'Adding a printer',
        text: 'SceneStamp prints to the Bixolon SPP-R310 and the Zebra ZQ220 Plus over Bluetooth. Switch the printer on, open Printers in Settings and tap Add printer. On an iPhone or iPad, first pair a Bixolon in the device’s Bluetooth settings.',
      },
      {
        heading: 'Shift check',
        text: 'It connects and reports the paper and battery, or says that the connection failed. Test page prints a short sample.',
      },
      {
        heading: 'Printing',
        text: 'Tap Print on a handover or report. It goes to the default printer. Tap a saved printer for Use as default, Rename and Remove printer.',
      },
      {
        heading: 'If it does not print',
        text: '“Printer not found” means that it is off, out of range or in use by another phone. You are also told about “Paper out”, an open cover and “Low battery”. If Bluetooth is not allowed, tap Open settings. Share text works without a printer.',
      },
    ],
  },
  {
    title: 'Watch',
    summary: 'Stamps and shocks from the wrist',
    icon: 'watch',
    topics: [
      {
        heading: 'What it does',
        text: 'On a paired Apple Watch or Wear OS watch you can see the stopwatch, stamp phases, log a shock or one of your watch drugs, and undo. Start and end the job on the phone.',
      },
      {
        heading: 'Watch drugs',
        text: 'In Settings, tap Watch to see the connection and choose the drugs on the watch. A watch entry has no dose; add it in the event log on the phone.',
      },
      {
        heading: 'Out of range',
        text: 'The watch keeps your taps and shows how many are “waiting for phone”. When it reconnects, each reaches the job once, at the time you tapped it.',
      },
      {
        heading: 'Possible duplicates',
        text: 'The same drug logged on the watch and the phone within 30 seconds is kept twice and tagged “possible duplicate”. Remove one if it was a single dose.',
      },
      {
        heading: 'Watch entries to review',
        text: 'An entry tapped after its job ended, or whose job has been deleted, is never put into another job by itself. Tap the notice on the Dashboard, then Add to a job or Discard.',
      },
    ],
  },
  {
    title: 'Settings',
    summary: 'Fit the app to your service',
    icon: 'cog',
    topics: [
      {
        heading: 'Appearance',
        text: 'Choose Light or Dark, or System to follow the device. Text follows the device’s text size.',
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
  },
];

import type { GuideSection } from './guide-section';

export const DATA_GOVERNANCE_SECTION: GuideSection = {
  title: 'Data governance',
  summary: 'What is stored, and when it leaves the device',
  keywords: ['privacy', 'GDPR', 'security'],
  icon: 'shield-lock-outline',
  topics: [
    {
      heading: 'What is stored',
      text: 'Your jobs, with their times, entries, vitals, notes and corrections, and your settings and saved printers. They stay on this device until you delete them. There is no account, server or analytics, and the app does not record your location.',
    },
    {
      heading: 'There is no backup',
      text: 'The data is left out of iCloud and Android backups, and out of transfers to a new phone. If the device is lost or reset, or the app is removed, the jobs are gone. Export what your service needs to keep.',
    },
    {
      heading: 'Sharing takes it off the device',
      text: 'Anything that you share, export or print is outside the app’s control, and deleting the job does not delete those copies. Use only routes that your service has approved. A paired watch receives the running job’s phase times and its drug and shock counts, but no notes or vitals.',
    },
    {
      heading: 'Who can see it',
      text: 'The app has no passcode of its own, so anyone who can unlock the device can read it. Keep the device locked, and follow your service’s rules on how long to keep records.',
    },
    {
      heading: 'If you see “Not saved”',
      text: 'The device could not store your latest change, usually because it is full. The change is kept while the app stays open. Free some storage, then tap the notice to try again.',
    },
    {
      heading: 'If something cannot be read',
      text: 'A damaged record is kept as it was found, and your other jobs still open. Tap the notice to see what you can do. If a screen stops working, tap Carry on: the job is intact.',
    },
  ],
};

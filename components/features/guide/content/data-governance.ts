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
      heading: 'Backup and import',
      text: 'The data is left out of iCloud and Android backups, so a lost or reset device loses every job that is not in a backup of your own. In Settings, open Backup and import, tap Back up now and save the file elsewhere. It holds your completed jobs and settings, but not a running job or saved printers. Start of shift says how many jobs are in no backup.',
    },
    {
      heading: 'Recovery key',
      text: 'A backup is encrypted with a key that the app shows before your first one. Write it down and keep it away from the device: nobody can open the file without it, and nobody can reset it. Whoever has the key can open all your backups.',
    },
    {
      heading: 'Restoring',
      text: 'Tap Import a backup, choose the file and type its key. You see what is new, updated and already here before anything changes. A job is never replaced by an older copy, or by one that was changed separately. Settings are restored only if you ask.',
    },
    {
      heading: 'Team audit',
      text: 'Each clinician sets a call sign and sends the lead a backup, of all jobs or of those selected in Jobs. The lead imports each file, typing each key once, then filters Jobs and Audit by call sign. A job that the lead deleted comes back if a file that holds it is imported again.',
    },
    {
      heading: 'Retention',
      text: 'Choose a period in Settings. Start of shift then says how many jobs are older, and opens them selected for you to delete. Nothing is deleted unasked, and deleting a job does not remove it from earlier backups.',
    },
    {
      heading: 'Sharing takes it off the device',
      text: 'Anything that you share, export or print is outside the app’s control, and deleting the job does not delete those copies. Use only routes that your service has approved. A paired watch receives the running job’s phase times and its drug and shock counts, but no notes or vitals.',
    },
    {
      heading: 'App lock',
      text: 'Without it, anyone who can unlock the device can read your jobs. With it on, completed jobs, the audit, exported files and the recovery key need the device’s face, fingerprint or passcode, and the app is hidden in the app switcher. On Android that also blocks screenshots. It locks again after a minute away from the app, and turns itself on if your settings cannot be read. Starting, recording and handing over a running job never need it.',
    },
    {
      heading: 'If you see “Not saved”',
      text: 'The device could not store your latest change, usually because it is full. Keep the app open and free some storage: it tries again at least every 30 seconds, and the notice goes once everything is saved.',
    },
    {
      heading: 'If something cannot be read',
      text: 'A damaged entry is left out and the rest of its job opens, so check that job and add what is missing. Damaged data is kept, and your other jobs still open. Tap the notice to share or delete it. If a screen stops working, tap Carry on: the job is intact.',
    },
  ],
};

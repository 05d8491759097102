import type { GuideSection } from './guide-section';

export const WATCH_SECTION: GuideSection = {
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
};

import type { GuideSection } from './guide-section';

export const WATCH_SECTION: GuideSection = {
  title: 'Watch',
  summary: 'Stamps and shocks from the wrist',
  icon: 'watch',
  topics: [
    {
      heading: 'What it does',
      text: 'On a paired Apple Watch or Wear OS watch you can see the stopwatch, stamp phases, and log a shock or one of your watch drugs. Start and end the job on the phone.',
    },
    {
      heading: 'Undo on the watch',
      text: 'It takes back your last tap on the watch, and names it. It never removes an entry that you have since edited on the phone. Correct anything earlier in the event log.',
    },
    {
      heading: 'Watch drugs',
      text: 'In Settings, tap Watch to see the connection and choose the drugs on the watch. A watch entry has no dose; add it in the event log on the phone.',
    },
    {
      heading: 'Out of range',
      text: 'The watch keeps your taps and shows how many are “waiting for phone”. When it reconnects, each reaches the job once, at the time you tapped it. End job and the handover warn you if a watch used in the job is out of range.',
    },
    {
      heading: 'Possible duplicates',
      text: 'The same drug, or a shock, logged on the watch and the phone within 30 seconds is kept twice and tagged “possible duplicate”. Remove one if it was given once.',
    },
    {
      heading: 'Watch entries to review',
      text: 'An entry waits for you if it was tapped after its job ended, its job has been deleted, or the watch’s clock put it before the job or in the future. Tap the notice on the Dashboard, then Add to a job or Discard.',
    },
    {
      heading: 'Entries that arrive late',
      text: 'An entry tapped during a job still joins it after it has ended, tagged “received late”. The Dashboard tells you until you dismiss it, because it was not in your handover.',
    },
    {
      heading: 'The alert on the wrist',
      text: 'The watch gives its own on-scene alert, also out of range. Open SceneStamp on it once and allow notifications.',
    },
  ],
};
